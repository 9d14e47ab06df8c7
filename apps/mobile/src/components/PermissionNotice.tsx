import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../design';

const ICONS = { microphone: MicOff, camera: CameraOff, photos: ImageOff };

interface PermissionNoticeProps {
  permission: keyof typeof ICONS;
  onOpenSettings: () => void;
}

export function PermissionNotice({ permission, onOpenSettings }: PermissionNoticeProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={ICONS[permission]}
      tone="warning"
      title={t(`components.permission.${permission}.title`)}
      message={t(`components.permission.${permission}.message`)}
      action={{ label: t('common.openSettings'), onPress: onOpenSettings }}
    />
  );
}
