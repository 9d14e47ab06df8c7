import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../design';
import { formatDuration, formatShortDate } from '../i18n/timeFormats';
import type { CallView } from '../protocol/types.gen';
import { useAccount } from '../state/account';
import { useCalls } from './CallProvider';
import { getCallDurationMs } from './callState';

export function RecentCallRow({ call }: { call: CallView }) {
  const { t } = useTranslation();
  const { startCall } = useCalls();
  const isOutgoing = call.caller.id === useAccount().userId;
  const peer = isOutgoing ? call.callee : call.caller;
  const isMissed = !isOutgoing && (call.status === 'missed' || call.status === 'busy');

  function describeOutcome(): string {
    const durationMs = getCallDurationMs(call);
    if (durationMs !== null) return formatDuration(t, durationMs);
    return isMissed ? t('calls.outcome.missedByMe') : t(`calls.outcome.${call.status}`);
  }

  const directionIcon = isOutgoing ? PhoneOutgoing : PhoneIncoming;
  return (
    <ListRow
      icon={isMissed ? PhoneMissed : directionIcon}
      tone={isMissed ? 'error' : 'neutral'}
      title={peer.displayName}
      subtitle={`${t(call.hasVideo ? 'calls.video' : 'calls.voice')} · ${describeOutcome()}`}
      value={formatShortDate(call.createdAt)}
      numberOfLines={1}
      onPress={() => startCall(peer, call.hasVideo)}
    />
  );
}
