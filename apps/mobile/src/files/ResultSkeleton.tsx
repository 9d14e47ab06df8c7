import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, Skeleton, spacing } from '../design';

/** The placeholder for a translated photo or document: its version toggle, page and main button. */
export function ResultSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.result}>
      <Skeleton height={sizes.touchTarget} borderRadius={radius.control} />
      <View style={styles.page}>
        <View style={StyleSheet.absoluteFill}>
          <Skeleton height="100%" borderRadius={radius.panel} />
        </View>
      </View>
      <Skeleton height={sizes.control} borderRadius={radius.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  result: { flex: 1, gap: spacing.md },
  page: { flex: 1 },
});
