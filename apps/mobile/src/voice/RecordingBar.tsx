import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { createStyles, IconButton, Panel, spacing, Text } from '../design';
import { LevelMeter } from './LevelMeter';

interface RecordingBarProps {
  languageCodes: string[];
  tokensUsed: number;
  level: SharedValue<number>;
  isFinishing: boolean;
  onStop: () => void;
}

export function RecordingBar({
  languageCodes,
  tokensUsed,
  level,
  isFinishing,
  onStop,
}: RecordingBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Panel style={styles.bar}>
      <View>
        <Text variant="metaStrong">{languageCodes.join(' → ').toUpperCase()}</Text>
        <Text variant="meta" color="textTertiary">
          {t('common.tokens', { count: tokensUsed })}
        </Text>
      </View>
      <LevelMeter level={level} />
      <IconButton
        filled
        icon={Square}
        variant="danger"
        size={52}
        label={t('voice.live.stop')}
        loading={isFinishing}
        onPress={onStop}
      />
    </Panel>
  );
}

const useStyles = createStyles(() => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
