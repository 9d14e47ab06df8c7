import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createStyles,
  LIMITED_FONT_SCALE,
  radius,
  sizes,
  spacing,
  Text,
  Touchable,
} from '../design';
import type { FileVersion } from '../protocol/types.gen';

const VERSIONS: FileVersion[] = ['original', 'translated'];

interface VersionToggleProps {
  version: FileVersion;
  onChange: (version: FileVersion) => void;
}

export function VersionToggle({ version, onChange }: VersionToggleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {VERSIONS.map(option => (
        <Touchable
          key={option}
          role="tab"
          aria-label={t(`files.version.${option}`)}
          aria-selected={option === version}
          onPress={() => onChange(option)}
          style={[styles.option, option === version && styles.selected]}
        >
          <Text
            variant="metaStrong"
            color={option === version ? 'primary' : 'textSecondary'}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {t(`files.version.${option}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant,
  },
  option: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.surfaceVariant,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
