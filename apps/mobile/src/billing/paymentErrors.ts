const PAYMENT_ERROR_CODES = ['insufficient_tokens', 'stream_insufficient_tokens', 'plan_required'];

/** Whether a socket request failed for a reason that the pack offer can remove. */
export function isPaymentError(errorCode: string): boolean {
  return PAYMENT_ERROR_CODES.includes(errorCode);
}
