export const auth = {
  headline: 'Be understood, wherever you are.',
  tagline: 'Translate speech, text, photos and calls.',
  expired: 'Please sign in again. Everything on this phone is still here.',
  offline: 'You’re offline. Connect to sign in.',
  email: {
    label: 'Email address',
    submit: 'Continue with email',
    hint: 'We’ll email you a code. No password needed.',
    invalid: 'Enter an email address, like name@example.com.',
  },
  providers: { or: 'or', apple: 'Continue with Apple', google: 'Continue with Google' },
  code: {
    title: 'Check your email',
    sentTo: 'Enter the 6-digit code we sent to',
    label: '6-digit code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}}\u00a0s',
    resent: 'New code sent',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out of Tolka?',
    message:
      'Tolka’s data on this phone will be erased. Encrypted messages and messages you haven’t sent can’t be recovered. Your history stays in your account.',
  },
  errors: {
    invalid_id_token: 'We couldn’t confirm that sign-in. Please try again.',
    email_unverified: 'We can’t confirm that address this way. Continue with email instead.',
    identity_provider_unavailable: 'We couldn’t reach Apple or Google. Please try again shortly.',
    wrong_code: 'That code isn’t right. Check the email and try again.',
    expired_code: 'That code no longer works. Send a new one.',
    mail_unavailable: 'We couldn’t send the email. Please try again in a moment.',
    unauthorized: 'Please sign in again.',
  },
};
