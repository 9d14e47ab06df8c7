import CameraOff from 'lucide-react-native/icons/camera-off';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePackOffer } from '../billing/packOffer';
import { Banner } from '../design';
import { isPaymentError } from '../billing/paymentErrors';
import { useServices } from '../native/services';
import { getPackOfferReason } from '../state/packOfferStore';
import type { CallSession } from './callSession';
import type { CallState } from './callState';

const NO_RECOGNIZER_CODES = ['recognition_unavailable', 'recognition_not_approved'];

/** The most pressing problem that does not end the call. */
export function CallNotice({ session, state }: { session: CallSession; state: CallState }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const offerPack = usePackOffer();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const errorCode = state.call?.hasCaptions ? state.captionErrorCode : null;
  const lacksRecognizer = NO_RECOGNIZER_CODES.includes(errorCode ?? '');

  async function buyTokens(code: string) {
    if (await offerPack(getPackOfferReason(code))) session.retryCaptions();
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
  if (state.deniedPermission === 'camera') {
    const action = { label: t('common.openSettings'), onPress: permissions.openSettings };
    return (
      <Banner tone="warning" icon={CameraOff} message={t('calls.cameraDenied')} action={action} />
    );
  }
  return null;
}
