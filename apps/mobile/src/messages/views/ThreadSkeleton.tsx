import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Skeleton, spacing } from '../../design';
import { BUBBLE_RADIUS } from './Bubble';

const BUBBLES = [
  { isOutgoing: false, width: '68%', height: 84 },
  { isOutgoing: true, width: '52%', height: 60 },
  { isOutgoing: false, width: '44%', height: 60 },
  { isOutgoing: true, width: '72%', height: 84 },
] as const;

export function ThreadSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {BUBBLES.map(({ isOutgoing, width, height }, index) => (
        <View key={index} style={isOutgoing && styles.outgoing}>
          <Skeleton width={width} height={height} borderRadius={BUBBLE_RADIUS} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  outgoing: { alignItems: 'flex-end' },
});
