export function isPaymentError(errorCode: string): boolean {
  return errorCode === 'insufficient_tokens' || errorCode === 'plan_required';
}
