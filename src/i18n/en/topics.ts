export const topics = {
  errors: {
    offline: 'Offline',
    signedOut: 'Sign in to use topics',
    emptyName: 'The topic needs a name',
    longName: 'A topic’s name can have at most {{limit, number}} characters',
    controlCharacter: 'A topic’s name must be one line of plain text',
    dotSegment:
      'A topic’s name can’t be “.” or “..”, on its own or next to a slash',
    messageTooLarge: 'A topic’s message can be at most 64 KB',
    tooManyTopics:
      'An account can have {{limit, number}} topics. Shrink one to 0 messages to remove it.',
    topicFull:
      'A topic can hold {{limit, number}} messages. Shrink this one to make room.',
    quotaExceeded:
      'Your account’s storage is full. Shrink a topic to make room.',
    fetchTooLarge: 'Those messages add up to more than 16 MB. Fetch fewer.',
  },
} as const;
