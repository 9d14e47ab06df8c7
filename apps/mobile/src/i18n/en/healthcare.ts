export const healthcare = {
  title: 'Healthcare mode',
  machineTranslation: 'Machine translation. Check key details.',
  holdMessage:
    'It disappears from all your devices now. As a health record, it is kept encrypted until {{date}} and then erased.',
  lock: {
    title: 'Tolka is locked',
    message: 'It wasn’t used for 15 minutes. Unlock to carry on where you left off.',
    sendCode: 'Email me a code',
    unlock: 'Unlock',
    switchAccount: 'Use another account',
    offline: 'You’re offline. Connect to get a code.',
    offlineWithBiometrics: 'You’re offline. You can still unlock and read what’s saved.',
  },
  biometrics: {
    faceId: 'Face ID',
    touchId: 'Touch ID',
    other: 'biometrics',
    unlockWith: 'Unlock with {{name}}',
    detail: 'Works offline too. Anyone enrolled on this phone can unlock.',
    prompt: 'Unlock Tolka',
    failed: 'That didn’t work. Try again, or unlock with a code.',
  },
  status: {
    title: 'On for this account',
    detail: 'It’s part of a signed agreement and can’t be turned off.',
  },
  signIn: {
    heading: 'On this phone',
    idle: 'Locks after 15 minutes',
    idleDetail: 'Touching, typing and speaking keep it open.',
    end: 'Signed in until {{time}}',
    endDetail: 'A sign-in lasts 8 hours. Your messages stay on this phone.',
  },
  safeguards: {
    heading: 'Health records',
    encryption: 'Always encrypted',
    encryptionDetail: 'Messages are end-to-end encrypted. Audio is never stored.',
    audit: 'Every access is logged',
    auditDetail: 'The log says who and when, never what was said.',
    retention: 'Kept for 6 years',
    retentionDetail: 'What you delete is hidden at once and erased 6 years later.',
    engines: 'Approved engines only',
    enginesDetail: 'Translations are made by machine and don’t replace a qualified interpreter.',
  },
  errors: {
    idle_locked: 'Unlock Tolka to continue.',
  },
};
