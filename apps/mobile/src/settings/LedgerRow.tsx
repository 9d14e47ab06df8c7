import type { TFunction } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import Coins from 'lucide-react-native/icons/coins';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '../design';
import { formatDateTime } from '../i18n/timeFormats';
import type { LedgerEntryView } from '../protocol/types.gen';
import { getUsageModeName, usageModeIcons } from './usageModes';

const REASON_ICONS = {
  grant: Coins,
  pack: Coins,
  usage: Coins,
  refund: Undo2,
  expiry: Clock,
  reversal: Undo2,
};

function describeEntry(t: TFunction, { mode, reason }: LedgerEntryView) {
  if (mode && reason === 'usage') {
    return { icon: usageModeIcons[mode], title: getUsageModeName(t, mode) };
  }
  const title = mode
    ? t('settings.usage.refundFor', { mode: getUsageModeName(t, mode) })
    : t(`settings.usage.reasons.${reason}`);
  return { icon: REASON_ICONS[reason], title };
}

export function LedgerRow({ entry }: { entry: LedgerEntryView }) {
  const { t, i18n } = useTranslation();
  const isCredit = entry.delta > 0;
  return (
    <ListRow
      {...describeEntry(t, entry)}
      tone={isCredit ? 'success' : 'neutral'}
      subtitle={`${formatDateTime(entry.at)} · ${t(`settings.plan.balances.${entry.balanceType}`)}`}
      trailing={
        <Text variant="bodyStrong" color={isCredit ? 'success' : 'text'}>
          {`${isCredit ? '+' : '−'}${Math.abs(entry.delta).toLocaleString(i18n.language)}`}
        </Text>
      }
    />
  );
}
