import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { createStyles, radius } from '../design';

/** The rounded area that holds a viewfinder, a photo or a page. It takes the free height. */
export function MediaFrame({ children }: PropsWithChildren) {
  return <View style={useStyles().frame}>{children}</View>;
}

/** Stands in for media that is loading. It takes the free height. */
export function MediaSpinner({ label }: { label?: string }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={label ?? t('common.loading')} style={useStyles().fill} />;
}

const useStyles = createStyles(({ colors }) => ({
  fill: { flex: 1 },
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
