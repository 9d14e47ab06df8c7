export const sso = {
  title: 'Single sign-on',
  hint: 'Sign in with your company’s accounts',
  copy: 'Copy {{label}}',
  stepDone: '{{title}}, done',
  waiting: 'Finish signing in in your browser. You’ll come back here afterwards.',
  statuses: {
    off: 'Off',
    optional: 'On, optional',
    required: 'On, required',
  },
  signIn: {
    title: 'Sign in with {{name}}',
    optional: 'Your organisation lets you use your work account.',
    required: 'Members of your organisation must use their work account.',
    healthcare:
      'New here? Signing in accepts your invitation and makes yours a healthcare account for good: it locks when idle, and its records are kept for six years.',
    action: 'Use single sign-on',
    useCode: 'Email me a code instead',
  },
  provider: {
    title: 'Connect your provider',
    message:
      'In your identity provider, add an OpenID Connect web app with this redirect address. Then enter its details.',
    callbackUrl: 'Redirect address',
    issuer: {
      label: 'Issuer URL',
      invalid: 'Enter an address that starts with https://',
      editHint: 'With a new issuer, you’ll verify your domains again.',
    },
    clientId: {
      label: 'Client ID',
      invalid: 'Enter the client ID.',
      editHint: 'A new client ID needs its secret.',
    },
    clientSecret: {
      label: 'Client secret',
      invalid: 'Enter the client secret.',
      editHint: 'Leave empty to keep it. A new secret turns single sign-on off until you test it.',
    },
    save: 'Save provider',
    edit: 'Edit provider',
    discardTitle: 'Discard the provider’s unsaved details?',
    discard: 'Discard',
  },
  domains: {
    title: 'Verify your domain',
    add: 'Add a domain',
    label: 'Email domain',
    hint: 'The part of your work address after the @.',
    invalid: 'Enter a domain such as example.org.',
    instructions: 'Add this TXT record to your domain’s DNS, and leave it there.',
    recordName: 'Record name',
    recordValue: 'Record value',
    verify: 'Check record',
    verified: 'Verified',
    pending: 'Not verified',
    remove: 'Remove {{name}}',
    removeTitle: 'Remove {{name}}?',
    removeMessage: 'Members with this domain will sign in with an email code.',
  },
  test: {
    title: 'Test it',
    message:
      'Sign in once at your provider. When it works, single sign-on turns on for members and invited people.',
    action: 'Run test',
    again: 'Test again',
    passed: 'Single sign-on works',
    passedOn: 'Passed on {{date}}.',
  },
  requirement: {
    title: 'Require it (optional)',
    label: 'Require single sign-on',
    message: 'For members with a verified domain. The owner can always use an email code.',
    confirmTitle: 'Require single sign-on?',
    confirmMessage: 'Members who signed in another way will need to sign in again.',
    confirm: 'Require',
  },
  deletion: {
    action: 'Disconnect provider',
    confirmTitle: 'Disconnect your provider?',
    confirmMessage:
      'Its settings and domains are removed. Members will sign in with an email code.',
    confirm: 'Disconnect',
  },
  errors: {
    sso_required:
      'Your organisation requires single sign-on. Use it with your work email to sign in.',
    sso_not_available: 'Single sign-on is off for this address. Use an email code.',
    sso_expired: 'That sign-in has expired. Please try again.',
    sso_denied: 'Sign-in was cancelled or refused by your provider.',
    sso_wrong_domain: 'That account’s email isn’t in a verified domain of this organisation.',
    sso_not_invited: 'You’re not a member yet. Ask an admin to invite you.',
    sso_identity_mismatch:
      'This address is linked to a different work account. Ask an admin for help.',
    sso_stale_authentication:
      'Your provider didn’t confirm a fresh sign-in, which healthcare accounts need. Ask an admin for help.',
    sso_not_tested: 'Verify a domain and pass the test first.',
    sso_secret_required: 'Enter the client secret for the new provider or client.',
    sso_issuer_not_public: 'The issuer must be a public https address. Check its spelling.',
    sso_provider_unreachable: 'The identity provider isn’t responding. Try again in a moment.',
    sso_invalid_provider: 'There’s no OpenID Connect provider at the issuer URL.',
    sso_client_rejected:
      'The provider rejected Tolka’s client ID or secret. An admin needs to check them.',
    sso_invalid_token:
      'The provider’s reply couldn’t be trusted, or had no confirmed email address.',
    domain_taken: 'Another organisation has already verified this domain.',
    public_mail_domain: 'Use your organisation’s own domain, not a public email service.',
    too_many_domains: 'You can add up to 20 domains.',
    domain_record_missing: 'The record isn’t there yet. DNS changes can take a few hours.',
    dns_unavailable: 'The domain couldn’t be looked up. Try again in a moment.',
  },
};
