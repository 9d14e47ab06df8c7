import { getErrorCode } from '../api/errors';
import { useErrorToast } from '../components/useErrorToast';
import { getPackOfferReason } from '../state/packOfferStore';
import { usePackOffer } from './packOffer';
import { isPaymentError } from './paymentErrors';

/**
 * Returns a handler for the error of a socket request, which the HTTP client's pack offer does not
 * cover. The handler resolves to true after a purchase.
 */
export function useOfferPackOrShowError(): (error: unknown) => Promise<boolean> {
  const offerPack = usePackOffer();
  const showErrorToast = useErrorToast();
  return async error => {
    const code = getErrorCode(error);
    // The pack offer would cover the toast, so the toast follows a declined offer.
    if (isPaymentError(code) && (await offerPack(getPackOfferReason(code)))) return true;
    showErrorToast(error);
    return false;
  };
}
