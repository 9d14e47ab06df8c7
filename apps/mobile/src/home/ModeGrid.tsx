import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  createStyles,
  IconTile,
  radius,
  spacing,
  Text,
  Touchable,
  useIsNarrowWindow,
} from '../design';
import { modeIcons } from '../history/modeIcons';
import { modeTiles } from './modeTiles';

/** Grows with the font scale, so that large text gets one column instead of broken words. */
const MIN_TILE_WIDTH = 130;

export function ModeGrid() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();

  return (
    <View style={styles.grid}>
      {modeTiles.map(({ mode, open }) => (
        <Touchable
          key={mode}
          onPress={() => open(navigation)}
          style={[
            styles.tile,
            isNarrow && styles.narrowTile,
            { minWidth: MIN_TILE_WIDTH * fontScale },
          ]}
        >
          <IconTile icon={modeIcons[mode]} size={isNarrow ? 30 : 38} />
          <Text variant={isNarrow ? 'metaStrong' : 'bodyStrong'} style={styles.label}>
            {t(`history.mode.${mode}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  narrowTile: { minHeight: 52, gap: spacing.sm, paddingHorizontal: spacing.sm },
  label: { flex: 1 },
}));
