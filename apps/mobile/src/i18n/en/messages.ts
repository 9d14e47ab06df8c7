export const messages = {
  title: 'Messages',
  new: 'New message',
  search: 'Search by name',
  noMatches: 'No conversation matches',
  encrypted: 'End-to-end encrypted',
  unread_one: '{{count, number}} unread message',
  unread_other: '{{count, number}} unread messages',
  composer: 'Message',
  send: 'Send',
  resend: 'Send again',
  translate: 'Translate',
  translating: 'Translating…',
  translatedFrom: 'Auto-translated from {{language}}',
  unsupportedLanguage: 'Tolka can’t translate this into your language yet.',
  notSent: 'This message wasn’t sent.',
  discardTitle: 'Delete this unsent message?',
  saveFailed: 'Couldn’t save the message on this phone. Free up some space and keep Tolka open.',
  peerCouldNotOpen:
    '{{name}} couldn’t open this. They may have a new phone or have reinstalled Tolka.',
  unreachable: 'You can’t message {{name}} because you’re no longer contacts.',
  blocked: 'You blocked {{name}}.',
  readingLanguage: 'Read messages in',
  empty: {
    title: 'No conversations yet',
    message: 'Write in your language. They read it in theirs.',
    action: 'Start a conversation',
  },
  start: {
    title: 'Say hello to {{name}}',
    translated:
      'Write in your own language. Each of you reads a translation, with the original beneath.',
    encrypted: 'Messages here are locked to your devices and theirs. Not even Tolka can read them.',
  },
  preview: {
    own: 'You: {{text}}',
    draft: 'Draft: {{text}}',
    queued: 'Sending: {{text}}',
    failed: 'Not sent: {{text}}',
    unreadable: 'Can’t be opened here',
  },
  status: {
    queued: 'Waiting to send',
    sent: 'Sent',
    delivered: 'Delivered',
    read: 'Read',
    failed: 'Not sent',
    unreadable: 'Not opened',
  },
  noKey: {
    message: 'Ask {{name}} to open Tolka. You can send encrypted messages as soon as they do.',
    action: 'Ask',
    request: 'Please open Tolka so that I can send you an encrypted message.',
  },
  notice: {
    encrypted: 'Messages from here on are end-to-end encrypted.',
    peerDevices: '{{name}}’s devices changed, so your safety number did too.',
    ownDevices:
      'Your devices changed. If that wasn’t you, check your signed-in devices in Settings.',
    verify: 'Check safety number',
    missingKey_one:
      '1 message can’t be opened here, because it was encrypted for another device. Ask for it again if you missed it.',
    missingKey_other:
      '{{count, number}} messages can’t be opened here, because they were encrypted for another device. Ask again for any you missed.',
  },
  unreadable: {
    missingKey: 'A message was encrypted for another device.',
    tampered: 'A message was changed on its way here, so it isn’t shown.',
    replayed: 'An earlier message arrived a second time, so it isn’t shown.',
    unencrypted: 'A message arrived without encryption, so it isn’t shown.',
  },
  consent: {
    title: 'Translate encrypted messages?',
    message:
      'To translate them, this phone sends the text of {{name}}’s messages to Tolka’s server, which can read it while translating and keeps none of it. You can stop this in the conversation’s details.',
    confirm: 'Allow translation',
  },
  details: {
    title: 'Details',
    open: '{{name}}, conversation details',
    hint: 'Tap for details',
  },
  encryption: {
    title: 'End-to-end encryption',
    off: 'Turn on so that only your devices and theirs can read new messages.',
    on: 'On for good in this conversation.',
    required: 'Always on with a healthcare account.',
    confirmTitle: 'Turn on encryption?',
    confirmMessage:
      'It can’t be turned off again. A new device won’t be able to read earlier encrypted messages, and Tolka will ask before translating.',
    confirm: 'Turn on',
  },
  autoTranslate: {
    title: 'Auto-translate',
    plain: 'Costs 1 token per 100 characters.',
    encrypted: 'Tolka’s server sees the text while translating and keeps none.',
  },
  safety: {
    title: 'Safety number',
    verified: 'Verified',
    unverified: 'Not verified',
    mark: 'Mark as verified',
    clear: 'Clear verification',
    help: 'Compare this number with the one on {{name}}’s phone, in person or on a call. If they match, only the devices below can read your messages.',
    you: 'You',
    devices_one: '{{count}} device',
    devices_other: '{{count}} devices',
  },
};
