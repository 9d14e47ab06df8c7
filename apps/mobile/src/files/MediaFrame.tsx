import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '../design';

/** The rounded area that holds a viewfinder, a photo or a page. It takes the free height. */
export function MediaFrame({ children }: PropsWithChildren) {
  return <View style={useStyles().frame}>{children}</View>;
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
