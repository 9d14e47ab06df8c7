import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, Skeleton, spacing } from '../design';

/** Has the shape of the `EmptyState` that introduces a speech screen. */
export function IntroductionSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      <Skeleton width={64} height={64} borderRadius={radius.control} />
      <Skeleton width={160} height={18} />
      <Skeleton width={240} height={12} />
      <Skeleton width={200} height={12} />
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
}));
