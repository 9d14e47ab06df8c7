import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { refreshMe, useMe } from '../api/useMe';
import { QueryState } from '../components/QueryState';
import { Button, createStyles, Sheet, SkeletonPanels, spacing, Text, useToast } from '../design';
import type { PricedCatalog } from '../native/billing';
import type { PackOfferReason } from '../state/packOfferStore';
import { useRuntime } from '../state/runtime';
import { OfferCard } from './OfferCard';
import { PurchaseNotice } from './PurchaseNotice';
import { useCatalog } from './useCatalog';
import { usePurchase } from './usePurchase';

const TOKENS_PER_SPEECH_MINUTE = 10;

function describeProducts(catalog: PricedCatalog, reason: PackOfferReason, t: TFunction) {
  switch (reason) {
    case 'plan':
      return [];
    case 'storage':
      return catalog.storageAddOns.map(({ productId, storageMb }) => ({
        productId,
        title: t('billing.packs.gigabytes', { gigabytes: storageMb / 1000 }),
        subtitle: t('billing.packs.storageValue'),
      }));
    default:
      return catalog.packs.map(({ productId, tokens }) => ({
        productId,
        title: t('common.tokens', { count: tokens }),
        subtitle: t('billing.packs.speechValue', { minutes: tokens / TOKENS_PER_SPEECH_MINUTE }),
      }));
  }
}

export function PackOfferSheet({ reason }: { reason: PackOfferReason }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { packOffer } = useRuntime();
  const catalog = useCatalog();
  const tokenBalance = useMe().data?.subscription?.tokenBalance ?? 0;
  const [selectedIndex, setSelectedIndex] = useState(0);
  const purchase = usePurchase(() => {
    packOffer.close(true);
    showToast(t(reason === 'storage' ? 'billing.packs.storageAdded' : 'billing.packs.tokensAdded'));
  });

  useEffect(() => {
    refreshMe(queryClient);
  }, [queryClient]);

  const products = catalog.data ? describeProducts(catalog.data, reason, t) : [];
  const selectedProductId = products[selectedIndex]?.productId;
  const getPrice = (productId: string) => catalog.data?.displayPrices[productId] ?? '';

  function openPlanPicker(): void {
    packOffer.close(false);
    navigation.navigate('PlanPicker');
  }

  const footer = (
    <>
      <PurchaseNotice error={purchase.error} outcome={purchase.data} />
      {selectedProductId && (
        <Button
          label={t('billing.packs.buy', { price: getPrice(selectedProductId) })}
          loading={purchase.isPending}
          onPress={() => purchase.mutate(selectedProductId)}
        />
      )}
      <Button
        variant={reason === 'plan' ? 'primary' : 'text'}
        label={t('billing.packs.seePlans')}
        disabled={purchase.isPending}
        onPress={openPlanPicker}
      />
    </>
  );

  return (
    <Sheet
      visible
      title={t(`billing.packs.titles.${reason}`)}
      footer={footer}
      onClose={() => packOffer.close(false)}
    >
      <Text color="textSecondary">
        {t(`billing.packs.messages.${reason}`, {
          balance: t('common.tokens', { count: tokenBalance }),
        })}
      </Text>
      {reason !== 'plan' && (
        <QueryState query={catalog} skeleton={<SkeletonPanels />}>
          {() => (
            <View role="radiogroup" style={styles.products}>
              {products.map(({ productId, title, subtitle }, index) => (
                <OfferCard
                  key={productId}
                  title={title}
                  subtitle={subtitle}
                  price={getPrice(productId)}
                  isSelected={index === selectedIndex}
                  onSelect={() => setSelectedIndex(index)}
                />
              ))}
            </View>
          )}
        </QueryState>
      )}
    </Sheet>
  );
}

const useStyles = createStyles(() => ({
  products: { gap: spacing.sm },
}));
