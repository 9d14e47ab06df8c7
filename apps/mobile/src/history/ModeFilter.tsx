import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip, createStyles, spacing } from '../design';
import type { SessionMode } from '../protocol/types.gen';
import { modeIcons } from './modeIcons';

const MODES = Object.keys(modeIcons) as SessionMode[];

interface ModeFilterProps {
  mode: SessionMode | null;
  onChange: (mode: SessionMode | null) => void;
}

export function ModeFilter({ mode, onChange }: ModeFilterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {[null, ...MODES].map(option => (
        <Chip
          key={option ?? 'all'}
          label={option ? t(`history.mode.${option}`) : t('history.all')}
          selected={option === mode}
          onPress={() => onChange(option)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  scroll: { flexGrow: 0, flexShrink: 0, marginTop: spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
