export const dictation = {
  title: 'Dictation bubble',
  status: {
    off: 'Speak instead of typing, in any app',
    pending: 'One more step to finish setting up',
    active: 'On. Tap it in any app to dictate',
  },
  sample: { label: 'Notes', typed: 'Shopping list:', dictated: 'milk, eggs and coffee' },
  switchLabel: 'Show the bubble',
  language: 'Dictation language',
  languageUnavailable:
    'Tolka can’t transcribe {{language}} for your account. Choose another language.',
  turnedOff: 'The dictation bubble is off',
  turnedOffOnPhone: 'The bubble is off on this phone. Try again online to turn it off everywhere.',
  credentialFailed: 'Tolka couldn’t connect the bubble to your account.',
  microphoneDenied: 'The bubble needs the microphone to hear you.',
  healthcareNotice:
    'Your account locks after 15 minutes without activity, and the bubble with it. Open Tolka to unlock both.',
  setup: {
    title: 'Finish in Android settings',
    openSettings: 'Open accessibility settings',
    openFailed: 'Tolka couldn’t open the settings. Go to Settings, then Accessibility.',
    steps: {
      find: 'Under Downloaded apps, choose “Tolka dictation bubble”.',
      allow: 'Switch it on and tap Allow.',
      return: 'Come back to Tolka.',
    },
  },
  usage: {
    title: 'How it works',
    steps: {
      focus: 'Tap a text field in any app.',
      speak: 'Tap the bubble and speak for up to a minute.',
      finish: 'Tap it again. Your words are added to the field.',
    },
    footnote:
      'Drag the bubble to move it. Hold it to cancel. Dictation uses 1 token for every 6 seconds.',
  },
  disclosure: {
    title: 'Before you turn on the bubble',
    introduction:
      'Tolka uses Android’s accessibility service to show a bubble over other apps and add what you say to a text field.',
    accept: 'Agree and continue',
    decline: 'No thanks',
    reads: {
      title: 'It reads one field',
      body: 'When you tap the bubble, it reads the text field you selected and adds your words to it. That text stays on your phone. It never reads or fills in a password.',
    },
    audio: {
      title: 'It sends your voice to Tolka',
      body: 'The recording is sent encrypted to Tolka’s server, transcribed and discarded. It isn’t stored, logged, shared or used for training.',
    },
    idle: {
      title: 'It acts only when you tap it',
      body: 'Until then it doesn’t read, record or send anything. It never presses buttons or sends messages.',
    },
    control: {
      title: 'You can turn it off at any time',
      body: 'Use Tolka’s settings or Android’s accessibility settings.',
    },
  },
};
