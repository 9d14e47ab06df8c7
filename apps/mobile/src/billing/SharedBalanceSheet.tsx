import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '../design';
import type { PackOfferReason } from '../state/packOfferStore';
import { useRuntime } from '../state/runtime';

/** A member's purchase would add to their own balance, which they cannot spend. */
export function SharedBalanceSheet({ reason }: { reason: PackOfferReason }) {
  const { t } = useTranslation();
  const { packOffer } = useRuntime();
  const close = () => packOffer.close(false);
  return (
    <Sheet
      visible
      title={t(`billing.packs.titles.${reason}`)}
      footer={<Button variant="tonal" label={t('common.done')} onPress={close} />}
      onClose={close}
    >
      <Text color="textSecondary">{t('billing.packs.askOwner')}</Text>
    </Sheet>
  );
}
