import CameraOff from 'lucide-react-native/icons/camera-off';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePackOffer } from '../billing/packOffer';
import { isPaymentError } from '../billing/paymentErrors';
import { Banner } from '../design';
import { useServices } from '../native/services';
import { useIsConnected } from '../realtime/useRealtime';
import { getPackOfferReason } from '../state/packOfferStore';
import type { CallSession } from './callSession';
import type { CallState } from './callState';

const NO_RECOGNIZER_CODES = ['recognition_unavailable', 'recognition_not_approved'];

/** Shows the highest-priority error that does not end the call. */
export function CallNotice({ session, state }: { session: CallSession; state: CallState }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const offerPack = usePackOffer();
  const isConnected = useIsConnected();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const errorCode = state.call?.hasCaptions ? state.captionErrorCode : null;
  const lacksRecognizer = NO_RECOGNIZER_CODES.includes(errorCode ?? '');

  async function buyTokens(code: string) {
    if (await offerPack(getPackOfferReason(code))) session.retryCaptions();
  }

  if (!isConnected && state.call?.status === 'accepted' && state.call.hasCaptions) {
    return <Banner tone="warning" icon={WifiOff} message={t('calls.captionsPaused')} />;
  }
  if (errorCode && isPaymentError(errorCode)) {
    const action = { label: t('calls.getTokens'), onPress: () => buyTokens(errorCode) };
    return (
      <Banner tone="warning" icon={CaptionsOff} message={t('calls.outOfTokens')} action={action} />
    );
  }
  if (lacksRecognizer && !isAcknowledged) {
    const action = { label: t('common.close'), onPress: () => setIsAcknowledged(true) };
    return (
      <Banner tone="warning" icon={CaptionsOff} message={t('calls.noRecognizer')} action={action} />
    );
  }
  if (errorCode && !lacksRecognizer) {
    const action = { label: t('common.retry'), onPress: () => session.retryCaptions() };
    return (
      <Banner
        tone="warning"
        icon={CaptionsOff}
        message={t('calls.captionsFailed')}
        action={action}
      />
    );
  }
  if (state.deniedPermission) {
    return (
      <Banner
        tone="warning"
        icon={state.deniedPermission === 'camera' ? CameraOff : MicOff}
        message={t(`calls.${state.deniedPermission}Denied`)}
        action={{ label: t('common.openSettings'), onPress: permissions.openSettings }}
      />
    );
  }
  return null;
}
