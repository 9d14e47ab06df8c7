import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { createStyles, IconTile, radius, spacing, Text, Touchable } from '../design';
import { modeIcons } from '../history/modeIcons';
import { modeTiles } from './modeTiles';

const GAP = 10;
/** A tile's width without its label, and that of the longest word in a label at font scale 1. */
const TILE_WIDTHS = { regular: { fixed: 74, word: 90 }, compact: { fixed: 56, word: 74 } };

/** The first layout in which no label breaks inside a word. */
function useTileLayout(): 'regular' | 'compact' | 'fullWidth' {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = (width - 2 * spacing.gutter - GAP) / 2;
  const layout = (['regular', 'compact'] as const).find(
    name => TILE_WIDTHS[name].fixed + TILE_WIDTHS[name].word * fontScale <= columnWidth
  );
  return layout ?? 'fullWidth';
}

export function ModeGrid() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const layout = useTileLayout();
  const isCompact = layout === 'compact';

  return (
    <View style={styles.grid}>
      {modeTiles.map(({ mode, open }) => (
        <Touchable
          key={mode}
          onPress={() => open(navigation)}
          style={[
            styles.tile,
            isCompact && styles.compactTile,
            layout === 'fullWidth' && styles.fullWidthTile,
          ]}
        >
          <IconTile icon={modeIcons[mode]} size={isCompact ? 30 : 38} />
          <Text variant={isCompact ? 'metaStrong' : 'bodyStrong'} style={styles.label}>
            {t(`history.mode.${mode}`)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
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
  fullWidthTile: { flexBasis: '100%' },
  compactTile: { minHeight: 52, gap: spacing.sm, paddingHorizontal: spacing.sm },
  label: { flex: 1 },
}));
