import CameraOff from 'lucide-react-native/icons/camera-off';
import CaptionsOff from 'lucide-react-native/icons/captions-off';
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
  const errorCode = state.call?.hasCaptions ? state.captionErrorCode : null;

  async function buyTokens(code: string) {
    if (await offerPack(getPackOfferReason(code))) session.retryCaptions();
  }

  if (errorCode && isPaymentError(errorCode)) {
    const action = { label: t('calls.getTokens'), onPress: () => buyTokens(errorCode) };
    return (
      <Banner tone="warning" icon={CaptionsOff} message={t('calls.outOfTokens')} action={action} />
    );
  }
  if (errorCode && NO_RECOGNIZER_CODES.includes(errorCode)) {
    return <Banner tone="warning" icon={CaptionsOff} message={t('calls.noRecognizer')} />;
  }
  if (errorCode) {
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
