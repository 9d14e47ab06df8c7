import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import X from 'lucide-react-native/icons/x';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createStyles,
  IconButton,
  Modal,
  Row,
  ScreenNoticeContext,
  spacing,
  Text,
} from '../design';
import { ListenButton } from '../voice/ListenButton';

const BUTTON_SIZE = 56;

interface ShowSomeoneViewProps {
  visible: boolean;
  text: string;
  language: string;
  /** Shown small beneath `text`, so that the phone's owner knows what it says. */
  sourceText?: string;
  /** The `id` of the caller's `ListenButton` for `text`, so that either button stops playback. */
  playbackId: string;
  isPlaybackDisabled?: boolean;
  onClose: () => void;
}

function getFontSize(characterCount: number): number {
  if (characterCount <= 24) {
    return 48;
  }
  return characterCount <= 120 ? 38 : 28;
}

export function ShowSomeoneView({
  visible,
  text,
  language,
  sourceText,
  playbackId,
  isPlaybackDisabled,
  onClose,
}: ShowSomeoneViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const notice = use(ScreenNoticeContext);
  const insets = useSafeAreaInsets();
  const [isFlipped, setIsFlipped] = useState(false);
  const fontSize = getFontSize(text.length);

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      visible={visible}
      onRequestClose={onClose}
      aria-label={t('components.showSomeone')}
    >
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <ScrollView style={isFlipped && styles.flipped} contentContainerStyle={styles.content}>
          <Text
            variant="title"
            language={language}
            maxFontSizeMultiplier={1.2}
            style={{ fontSize, lineHeight: fontSize * 1.22 }}
          >
            {text}
          </Text>
          {sourceText ? <Text color="textSecondary">{sourceText}</Text> : null}
        </ScrollView>
        {notice}
        <Row justify="space-between" style={styles.controls}>
          <IconButton
            icon={RotateCwSquare}
            variant="tonal"
            size={BUTTON_SIZE}
            label={t('components.flipText')}
            onPress={() => setIsFlipped(!isFlipped)}
          />
          <ListenButton
            id={playbackId}
            text={text}
            lang={language}
            variant="primary"
            size={BUTTON_SIZE}
            label={t('translation.listenToTranslation')}
            disabled={isPlaybackDisabled}
          />
          <IconButton
            icon={X}
            variant="tonal"
            size={BUTTON_SIZE}
            label={t('common.close')}
            onPress={onClose}
          />
        </Row>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  flipped: { transform: [{ rotate: '180deg' }] },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.gutter },
  controls: { padding: spacing.gutter },
}));
