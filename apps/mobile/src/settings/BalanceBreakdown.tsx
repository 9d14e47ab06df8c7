import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, Row, Text } from '../design';
import type { BalanceType, SubscriptionView } from '../protocol/types.gen';

/** A bar of the remaining tokens by type. Its empty part is the spent share of the month. */
export function BalanceBreakdown({ subscription }: { subscription: SubscriptionView }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { balances, monthlyTokens, plan } = subscription;
  const balanceTypes: BalanceType[] = [plan === 'trial' ? 'trial' : 'monthly', 'pack'];

  return (
    <>
      <View style={styles.bar}>
        {balanceTypes.map(type => (
          <View key={type} style={[styles[type], { flexGrow: balances[type] }]} />
        ))}
        <View style={{ flexGrow: Math.max(monthlyTokens - balances.monthly, 0) }} />
      </View>
      <Row wrap justify="space-between">
        {balanceTypes.map(type => (
          <Row key={type} accessible>
            <View style={[styles.dot, styles[type]]} />
            <Text variant="meta" color="textSecondary">
              {t(`settings.plan.balances.${type}`)}
            </Text>
            <Text variant="metaStrong">{balances[type].toLocaleString(i18n.language)}</Text>
          </Row>
        ))}
      </Row>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  trial: { backgroundColor: colors.primary },
  monthly: { backgroundColor: colors.primary },
  pack: { backgroundColor: colors.secondary },
}));
