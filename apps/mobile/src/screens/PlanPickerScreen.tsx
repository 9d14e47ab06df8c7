import Gift from 'lucide-react-native/icons/gift';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMe } from '../api/useMe';
import { useSignOut } from '../auth/useSignOut';
import { HistoryNotice } from '../billing/HistoryNotice';
import { PlanCard } from '../billing/PlanCard';
import { PurchaseNotice } from '../billing/PurchaseNotice';
import { useCatalog } from '../billing/useCatalog';
import { usePlanActions } from '../billing/usePlanActions';
import { LegalLinks } from '../components/LegalLinks';
import { QueryState } from '../components/QueryState';
import {
  Banner,
  Button,
  createStyles,
  IconButton,
  LIMITED_FONT_SCALE,
  Screen,
  SkeletonPanels,
  spacing,
  Text,
} from '../design';
import type { ScreenProps } from '../navigation/types';
import { ReceivedInvitations } from '../organization/ReceivedInvitations';
import type { PlanOffer, SubscriptionView } from '../protocol/types.gen';

/** The account's own plan, or the one chosen with its trial. Pro is the upgrade from Personal. */
function getInitialPlan(subscription?: SubscriptionView | null): PlanOffer['plan'] {
  const plan = subscription?.plan === 'trial' ? subscription.intendedPlan : subscription?.plan;
  if (plan === 'enterprise' || (plan === 'personal' && subscription?.status !== 'active')) {
    return plan;
  }
  return 'pro';
}

/** `FirstPlan` is the start screen of an account without a plan; `PlanPicker` changes the plan. */
export function PlanPickerScreen({ navigation, route }: ScreenProps<'FirstPlan' | 'PlanPicker'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const signOut = useSignOut();
  const catalog = useCatalog();
  const subscription = useMe().data?.subscription;
  const goBack = route.name === 'PlanPicker' ? navigation.goBack : undefined;
  const { trial, purchase, restoration } = usePlanActions(() => goBack?.());
  const [selectedPlan, setSelectedPlan] = useState(getInitialPlan(subscription));

  const currentPlan = subscription?.status === 'active' ? subscription.plan : null;
  const isTrialOffered = !subscription && catalog.data?.isTrialAvailable === true;
  const selectedOffer = catalog.data?.plans.find(offer => offer.plan === selectedPlan);
  const getPrice = (offer: PlanOffer) => catalog.data?.displayPrices[offer.productId] ?? '';

  const footer = selectedOffer && (
    <>
      <PurchaseNotice
        error={isTrialOffered ? trial.error : purchase.error}
        outcome={purchase.data}
      />
      {isTrialOffered ? (
        <Button
          label={t('billing.plans.startTrial')}
          loading={trial.isPending}
          onPress={() => trial.mutate(selectedPlan)}
        />
      ) : (
        <Button
          label={t(
            selectedPlan === currentPlan ? 'billing.plans.owned' : 'billing.plans.subscribe',
            {
              plan: t(`billing.planNames.${selectedPlan}`),
            }
          )}
          disabled={selectedPlan === currentPlan}
          loading={purchase.isPending}
          onPress={() => purchase.mutate(selectedOffer.productId)}
        />
      )}
      <Text
        variant="meta"
        color="textTertiary"
        align="center"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {t(isTrialOffered ? 'billing.plans.trialTerms' : 'billing.plans.terms', {
          price: getPrice(selectedOffer),
        })}
      </Text>
    </>
  );

  return (
    <Screen
      title={t('billing.plans.title')}
      onBack={goBack}
      actions={
        !goBack && (
          <>
            <IconButton
              icon={Settings}
              label={t('settings.title')}
              onPress={() => navigation.navigate('Settings')}
            />
            <IconButton icon={LogOut} label={t('auth.signOut.action')} onPress={signOut} />
          </>
        )
      }
      footer={footer}
    >
      <HistoryNotice />
      <ReceivedInvitations />
      <QueryState query={catalog} skeleton={<SkeletonPanels lineCount={4} />}>
        {({ plans, trialDays, trialTokens }) => (
          <>
            {isTrialOffered && (
              <Banner
                tone="primary"
                icon={Gift}
                message={t('billing.plans.trialOffer', { days: trialDays, tokens: trialTokens })}
              />
            )}
            <View role="radiogroup" aria-label={t('billing.plans.title')} style={styles.plans}>
              {plans.map(offer => (
                <PlanCard
                  key={offer.productId}
                  offer={offer}
                  price={getPrice(offer)}
                  isCurrent={offer.plan === currentPlan}
                  isSelected={offer.plan === selectedPlan}
                  onSelect={() => setSelectedPlan(offer.plan)}
                />
              ))}
            </View>
            <Text variant="meta" color="textTertiary" align="center">
              {t('billing.tokenValue')}
            </Text>
            <View>
              <Button
                compact
                variant="text"
                label={t('billing.plans.restore')}
                loading={restoration.isPending}
                onPress={() => restoration.mutate()}
              />
              <LegalLinks />
            </View>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  plans: { gap: spacing.md },
}));
