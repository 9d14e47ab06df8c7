import Copy from 'lucide-react-native/icons/copy';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShowSomeoneView } from '../components/ShowSomeoneView';
import { useTextActions } from '../components/useTextActions';
import { createStyles, IconButton, spacing } from '../design';
import { useMachineTranslationLabel } from '../healthcare/useMachineTranslationLabel';
import { StarButton } from '../history/StarButton';
import { ListenButton } from '../voice/ListenButton';

interface TranslationActionsProps {
  sessionId: string;
  segmentIndex: number;
  text: string;
  language: string;
  sourceText?: string;
}

/** Listen, star, show, share and copy, for one saved translation. */
export function TranslationActions({
  sessionId,
  segmentIndex,
  text,
  language,
  sourceText,
}: TranslationActionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { copyText, shareText } = useTextActions();
  const { labelText } = useMachineTranslationLabel();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const playbackId = `${sessionId}:${segmentIndex}`;

  return (
    <View style={styles.row}>
      <View style={styles.start}>
        <ListenButton
          id={playbackId}
          text={text}
          lang={language}
          color="primary"
          label={t('translation.listenToTranslation')}
        />
      </View>
      <StarButton sessionId={sessionId} segmentIndex={segmentIndex} />
      <IconButton
        icon={Maximize2}
        color="primary"
        label={t('components.showSomeone')}
        onPress={() => setIsFullScreen(true)}
      />
      <IconButton
        icon={Share2}
        color="primary"
        label={t('common.share')}
        onPress={() => shareText(labelText(text))}
      />
      <IconButton
        icon={Copy}
        color="primary"
        label={t('common.copy')}
        onPress={() => copyText(labelText(text))}
      />
      <ShowSomeoneView
        visible={isFullScreen}
        text={text}
        language={language}
        sourceText={sourceText}
        playbackId={playbackId}
        onClose={() => setIsFullScreen(false)}
      />
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', padding: spacing.xs },
  start: { flex: 1 },
}));
