import { useIsFocused } from '@react-navigation/native';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import ScanText from 'lucide-react-native/icons/scan-text';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { OfflineBanner } from '../components/OfflineBanner';
import { PermissionNotice } from '../components/PermissionNotice';
import {
  Banner,
  Chip,
  createStyles,
  EmptyState,
  IconButton,
  radius,
  Row,
  Screen,
  Sheet,
  sizes,
  spacing,
  Touchable,
  useToast,
} from '../design';
import type { LocalFile } from '../native/deviceFiles';
import type { PhotoCameraError, PhotoCameraHandle } from '../native/photoCamera';
import { useServices } from '../native/services';
import { useIsOnline } from '../state/connectivity';
import { LanguagePairBar } from '../translation/LanguagePairBar';
import { useLanguagePair } from '../translation/useLanguagePair';
import { useLanguages } from '../translation/useLanguages';
import { MediaFrame } from './MediaFrame';
import { useCameraPermission } from './useCameraPermission';

const SHUTTER_SIZE = 72;

interface CaptureViewProps {
  onBack: () => void;
  onPhoto: (photo: LocalFile) => void;
}

export function CaptureView({ onBack, onPhoto }: CaptureViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const showToast = useToast();
  const { PhotoCamera, deviceFiles, haptics, permissions } = useServices();
  const { permission, isForeground, openSettings } = useCameraPermission();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const sourceLanguage = useLanguages().getLanguage(useLanguagePair().sourceLang);
  const cameraRef = useRef<PhotoCameraHandle>(null);
  const [camera, setCamera] = useState<{ hasTorch: boolean } | null>(null);
  const [cameraError, setCameraError] = useState<PhotoCameraError | null>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isBusy, setIsBusy] = useState(false);
  const [isGalleryDenied, setIsGalleryDenied] = useState(false);

  const isCameraReady = permission === 'granted' && camera !== null;
  const isOcrUnavailable = sourceLanguage?.camera === false;
  const isCaptureDisabled = isBusy || isOcrUnavailable || !isOnline;

  async function acquireCroppedPhoto(acquirePhoto: () => Promise<LocalFile | null | undefined>) {
    setIsBusy(true);
    try {
      const photo = await acquirePhoto();
      if (!photo) {
        return;
      }
      setIsTorchOn(false);
      const labels = {
        title: t('files.image.cropTitle'),
        confirm: t('files.translate'),
        cancel: t('common.cancel'),
      };
      const cropped = await deviceFiles
        .cropPhoto(photo, labels)
        .finally(() => deviceFiles.discardFile(photo));
      if (cropped) {
        onPhoto(cropped);
      }
    } catch {
      showToast(t('files.image.photoFailed'), 'error');
    } finally {
      setIsBusy(false);
    }
  }

  async function takePhoto() {
    haptics.trigger('selection');
    return cameraRef.current?.takePhoto();
  }

  async function pickPhoto() {
    const isDenied = (await permissions.request('photos')) === 'denied';
    setIsGalleryDenied(isDenied);
    return isDenied ? null : deviceFiles.pickPhoto();
  }

  function showCameraError(error: PhotoCameraError) {
    setCamera(null);
    setCameraError(error);
  }

  function renderCameraNotice() {
    if (permission === 'denied') {
      return <PermissionNotice permission="camera" onOpenSettings={openSettings} />;
    }
    const retryAction = { label: t('common.retry'), onPress: () => setCameraError(null) };
    return (
      cameraError && (
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title={t(`files.image.cameraErrors.${cameraError}.title`)}
          message={t(`files.image.cameraErrors.${cameraError}.message`)}
          action={cameraError === 'failed' ? retryAction : undefined}
        />
      )
    );
  }

  function renderViewfinder() {
    const notice = renderCameraNotice();
    if (notice) {
      return <ScrollView contentContainerStyle={styles.notice}>{notice}</ScrollView>;
    }
    return (
      permission === 'granted' && (
        <>
          <PhotoCamera
            ref={cameraRef}
            isActive={isFocused && isForeground}
            isTorchOn={isTorchOn}
            onReady={setCamera}
            onError={showCameraError}
          />
          <View style={styles.hint}>
            <Chip icon={ScanText} label={t('files.image.hint')} />
          </View>
        </>
      )
    );
  }

  const footer = (
    <>
      <LanguagePairBar sourceCapability="camera" />
      <Row justify="space-around">
        <IconButton
          icon={Images}
          variant="tonal"
          size={sizes.control}
          label={t('files.image.gallery')}
          disabled={isCaptureDisabled}
          onPress={() => acquireCroppedPhoto(pickPhoto)}
        />
        <Touchable
          aria-label={t('files.image.takePhoto')}
          disabled={isCaptureDisabled || !isCameraReady}
          onPress={() => acquireCroppedPhoto(takePhoto)}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Touchable>
        <IconButton
          icon={isTorchOn ? Zap : ZapOff}
          variant={isTorchOn ? 'primary' : 'tonal'}
          size={sizes.control}
          label={t(isTorchOn ? 'files.image.torchOff' : 'files.image.torchOn')}
          disabled={!isCameraReady || !camera.hasTorch}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </>
  );

  return (
    <Screen
      title={t('files.image.title')}
      onBack={onBack}
      banner={!isOnline && <OfflineBanner message={t('files.offline')} />}
      scroll={false}
      footer={footer}
    >
      <MediaFrame>{renderViewfinder()}</MediaFrame>
      {isOcrUnavailable && <Banner tone="warning" message={t('files.errors.ocr_unavailable')} />}
      <Sheet
        visible={isGalleryDenied}
        title={t('files.image.gallery')}
        onClose={() => setIsGalleryDenied(false)}
      >
        <PermissionNotice permission="photos" onOpenSettings={permissions.openSettings} />
      </Sheet>
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: { flexGrow: 1 },
  hint: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  shutter: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
