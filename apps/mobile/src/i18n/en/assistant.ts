export const assistant = {
  title: 'Assistant',
  caution: 'AI can make mistakes. Check anything important.',
  placeholder: {
    chat: 'Ask anything',
    image: 'Describe an image',
  },
  send: 'Send',
  stop: 'Stop',
  regenerate: 'Regenerate',
  previousReply: 'Previous reply',
  nextReply: 'Next reply',
  writing: 'Writing a reply',
  drawing: 'Creating the image',
  imageMode: 'Image',
  imageModeWithCost: 'Image · {{cost}}',
  imageOf: 'Generated image: {{prompt}}',
  newConversation: 'New conversation',
  openConversation: 'Open conversation',
  askAboutThis: 'Ask about this',
  transcriptOf: 'Transcript: {{title}}',
  cost: {
    estimate_one: 'Estimated {{count, number}} token',
    estimate_other: 'Estimated {{count, number}} tokens',
    approximate_one: '{{count, number}} token, by length',
    approximate_other: '{{count, number}} tokens, by length',
    none: 'No charge',
  },
  notes: {
    stopped: 'You stopped this reply.',
    outputLimit: 'The reply reached its length limit. Ask the model to continue.',
    usageMissing: 'The model didn’t report its usage, so this reply was charged by length.',
    earlier_turns: 'The earliest messages were too much for this model, so it didn’t read them.',
    transcript_end: 'The transcript is too long for this model, so it read only the beginning.',
  },
  models: {
    title: 'Choose a model',
    current: 'Model: {{name}}',
    capability: {
      chat: 'Chat',
      image: 'Images',
    },
    pricing:
      'You can switch at any point. A reply costs 1 Tolka token per 100 model tokens, read or written.',
    approvedOnly: 'Only models approved for health information are shown.',
  },
  unavailable: {
    none: {
      title: 'No AI model is set up',
      message: 'The assistant will work once whoever runs your Tolka server adds a model.',
    },
    notApproved: {
      title: 'No model is approved for healthcare',
      message:
        'Health information goes only to approved models. Ask whoever runs your Tolka server to approve one.',
    },
  },
  starters: {
    names: {
      write: 'Write',
      summarize: 'Summarise',
      analyze: 'Analyse',
      practice: 'Practise',
    },
    general: {
      title: 'How can I help?',
      write: {
        hint: 'A message in {{target}}',
        prompt:
          'Write a natural message in {{target}}, with its meaning in {{source}}, that says: ',
      },
      summarize: {
        hint: 'Key points in {{source}}',
        prompt: 'Summarise this in {{source}} as a few key points: ',
      },
      analyze: {
        hint: 'The tone and grammar of a text',
        prompt: 'Explain in {{source}} the tone, grammar and idioms of this {{target}} text: ',
      },
      practice: {
        hint: 'A conversation in {{target}}',
        prompt:
          'Let’s practise {{target}}. Ask me one question at a time, and correct my mistakes in {{source}}.',
      },
    },
    transcript: {
      title: 'Ask about this transcript',
      write: {
        hint: 'A follow-up in {{target}}',
        prompt: 'Write a short follow-up message to this transcript in {{target}}.',
      },
      summarize: {
        hint: 'Key points and next steps',
        prompt: 'Summarise this transcript: the key points, decisions and next steps.',
      },
      analyze: {
        hint: 'Tone and open questions',
        prompt: 'Describe the tone of this transcript, and list any open questions.',
      },
      practice: {
        hint: 'Its useful phrases in {{target}}',
        prompt: 'Quiz me on useful {{target}} phrases for this transcript, one at a time.',
      },
    },
  },
  dictation: {
    start: 'Dictate',
    finish: 'Finish dictating',
    listening: 'Listening',
    noSpeech: 'Tolka didn’t hear any words. Please try again.',
    denied: 'Dictation needs access to the microphone.',
  },
  link: {
    title: 'Open this link?',
    open: 'Open',
    failed: 'This link couldn’t be opened.',
  },
  discard: {
    title: 'Discard your unsent message?',
    confirm: 'Discard',
  },
  conversations: {
    title: 'Conversations',
    search: 'Search',
    details: 'Details of {{name}}',
    emptyTitle: 'No conversations yet',
    emptyMessage: 'What you ask the assistant is saved here and in History.',
  },
  report: {
    action: 'Report',
    title: {
      chat: 'Report this reply',
      image: 'Report this image',
    },
    question: 'What’s wrong with it?',
    reason: {
      offensive: 'Offensive',
      harmful: 'Harmful',
      other: 'Other',
    },
    note: 'Note (optional)',
    shared: 'Reviewers will see this reply, your message before it and your note.',
    sharedPhi: 'To protect health information, reviewers won’t see this conversation or your note.',
    send: 'Send report',
    sent: 'Report sent. Thank you.',
  },
  errors: {
    model_timeout: 'The model took too long to answer.',
    model_rate_limited: 'The model is busy. Wait a moment, or choose another.',
    model_unavailable: 'The model is unavailable right now.',
    model_rejected: 'The model declined this request.',
    model_output_invalid: 'The model sent nothing that Tolka can show.',
    model_unknown: 'That model is no longer offered. Choose another.',
    model_not_approved: 'That model isn’t approved for health information.',
    prompt_too_long:
      'Your message is too long for this model. Shorten it, or choose another model.',
    reply_interrupted: 'The reply was cut off.',
    reply_running: 'Wait for the current reply to finish.',
  },
};
