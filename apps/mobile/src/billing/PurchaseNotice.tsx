import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../api/errors';
import { Banner } from '../design';
import type { PurchaseOutcome } from '../native/billing';

interface PurchaseNoticeProps {
  error: unknown;
  outcome: PurchaseOutcome | undefined;
}

export function PurchaseNotice({ error, outcome }: PurchaseNoticeProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (error) {
    return <Banner tone="error" message={getErrorMessage(error)} />;
  }
  return outcome === 'pending' && <Banner icon={Clock} message={t('billing.pending')} />;
}
