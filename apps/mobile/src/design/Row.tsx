import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from './tokens';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

/** Lays out its children horizontally, centred on the cross axis. */
export function Row({ gap = 'sm', justify, wrap = false, style, ...props }: RowProps) {
  const layout: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: 'center',
    justifyContent: justify,
    gap: spacing[gap],
  };
  return <View style={[layout, style]} {...props} />;
}
