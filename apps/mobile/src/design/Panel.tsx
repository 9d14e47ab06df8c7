import { View, type ViewProps } from 'react-native';

import { createStyles } from './theme';
import { radius, spacing } from './tokens';

interface PanelProps extends ViewProps {
  /** Pass false to remove the padding and the gap between children. */
  padded?: boolean;
  highlighted?: boolean;
}

export function Panel({ padded = true, highlighted = false, style, ...props }: PanelProps) {
  const styles = useStyles();
  return (
    <View
      style={[styles.panel, padded && styles.padded, highlighted && styles.highlighted, style]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.panel,
    backgroundColor: colors.surface,
  },
  padded: { gap: spacing.sm, padding: spacing.lg },
  highlighted: { borderColor: colors.primary },
}));
