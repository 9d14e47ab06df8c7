import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, createStyles, Icon, Row, spacing, Text } from '../design';
import type { PlanOffer } from '../protocol/types.gen';
import { OfferCard } from './OfferCard';

const BENEFITS = {
  personal: ['modes', 'assistant', 'messages'],
  pro: ['personal', 'speakers', 'analytics'],
  enterprise: ['pro', 'organization', 'audit'],
} as const;

interface PlanCardProps {
  offer: PlanOffer;
  price: string;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({ offer, price, isCurrent, isSelected, onSelect }: PlanCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <OfferCard
      title={t(`billing.planNames.${offer.plan}`)}
      subtitle={t('billing.plans.allowance', {
        tokens: offer.monthlyTokens,
        gigabytes: offer.storageQuotaMb / 1000,
      })}
      price={t('billing.plans.monthlyPrice', { price })}
      badge={isCurrent && <Badge tone="success" label={t('billing.plans.current')} />}
      isSelected={isSelected}
      onSelect={onSelect}
    >
      <View style={styles.benefits}>
        {BENEFITS[offer.plan].map(benefit => (
          <Row key={benefit} gap="md">
            <Icon icon={Check} size={20} color={isSelected ? 'primary' : 'textTertiary'} />
            <Text variant="meta" color="textSecondary" style={styles.benefit}>
              {t(`billing.benefits.${benefit}`)}
            </Text>
          </Row>
        ))}
      </View>
    </OfferCard>
  );
}

const useStyles = createStyles(() => ({
  benefits: { gap: spacing.xs },
  benefit: { flex: 1 },
}));
