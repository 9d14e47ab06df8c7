import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { usePackOffer } from '../billing/packOffer';
import { Badge, Button, createStyles, Panel, Row, spacing, Text } from '../design';
import { formatDate } from '../i18n/timeFormats';
import type { Account, SubscriptionView } from '../protocol/types.gen';
import { BalanceBreakdown } from './BalanceBreakdown';

function PlanSummary({ subscription }: { subscription: SubscriptionView }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { periodEnd, plan, status, tokenBalance } = subscription;
  return (
    <>
      <Row wrap justify="space-between">
        <Badge
          tone={status === 'expired' ? 'warning' : 'primary'}
          label={t(`billing.planNames.${plan}`)}
        />
        <Text variant="meta" color={status === 'expired' ? 'warning' : 'textTertiary'}>
          {t(`settings.plan.statuses.${status}`, { date: formatDate(periodEnd) })}
        </Text>
      </Row>
      <Row wrap accessible style={styles.balance}>
        <Text variant="display">{tokenBalance.toLocaleString(i18n.language)}</Text>
        <Text color="textSecondary">{t('settings.plan.tokensLeft', { count: tokenBalance })}</Text>
      </Row>
      <BalanceBreakdown subscription={subscription} />
    </>
  );
}

export function PlanPanel({ account: { subscription, usesOrgTokens } }: { account: Account }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const openPackOffer = usePackOffer();
  const openPlanPicker = () => navigation.navigate('PlanPicker');

  return (
    <Panel style={styles.panel}>
      {subscription ? (
        <PlanSummary subscription={subscription} />
      ) : (
        <>
          <Text variant="header">{t('settings.plan.none')}</Text>
          <Text color="textSecondary">{t('settings.plan.noneMessage')}</Text>
        </>
      )}
      {usesOrgTokens ? (
        <Text variant="meta" color="textTertiary">
          {t('settings.plan.shared')}
        </Text>
      ) : subscription && subscription.status !== 'expired' ? (
        <Row wrap>
          <Button
            compact
            label={t('settings.plan.addTokens')}
            style={styles.action}
            onPress={() => openPackOffer('browse')}
          />
          <Button
            compact
            variant="tonal"
            label={t(
              subscription.plan === 'trial' ? 'settings.plan.choose' : 'settings.plan.change'
            )}
            style={styles.action}
            onPress={openPlanPicker}
          />
        </Row>
      ) : (
        <Button compact label={t('settings.plan.choose')} onPress={openPlanPicker} />
      )}
    </Panel>
  );
}

const useStyles = createStyles(() => ({
  panel: { gap: spacing.md },
  balance: { alignItems: 'baseline' },
  action: { flexGrow: 1 },
}));
