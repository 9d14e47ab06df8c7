import { useEffect, useEffectEvent, useRef } from 'react';

import { getErrorCode } from '../api/errors';
import { useMe } from '../api/useMe';
import { isPaymentError } from './paymentErrors';

/** Calls `dismiss` when the balance increases while `error` is a payment error. */
export function useDismissPaymentError(error: unknown, dismiss: () => void): void {
  const balance = useMe().data?.subscription?.tokenBalance ?? 0;
  const previousBalance = useRef(balance);
  const handleIncrease = useEffectEvent(() => {
    if (isPaymentError(getErrorCode(error))) dismiss();
  });

  useEffect(() => {
    if (balance > previousBalance.current) handleIncrease();
    previousBalance.current = balance;
  }, [balance]);
}
