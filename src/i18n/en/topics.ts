export const topics = {
  fetchedCount_zero: 'No messages',
  fetchedCount_one: '{{count, number}} message',
  fetchedCount_other: '{{count, number}} messages',
  nothingToPush: 'Nothing to push',
  storedCount_one: '{{count, number}} message in topic',
  storedCount_other: '{{count, number}} messages in topic',
  removedCount_zero: 'Nothing removed',
  removedCount_one: '{{count, number}} message removed',
  removedCount_other: '{{count, number}} messages removed',
  errors: {
    offline: 'Offline',
    signedOut: 'Sign in to use topics',
    emptyName: 'The topic needs a name',
    longName: 'A topic’s name can have up to {{limit, number}} characters',
    controlCharacter: 'A topic’s name must be one line of plain text',
    dotSegment:
      'A topic’s name can’t be “.” or “..”, on its own or next to a slash',
    messageTooLarge: 'A topic’s message can be up to 64 KB',
    tooManyTopics:
      'An account can have {{limit, number}} topics. Shrink one to 0 messages to remove it.',
    topicFull:
      'A topic can hold {{limit, number}} messages. Shrink this one to make room.',
    quotaExceeded: 'Your cloud storage is full. Shrink a topic to make room.',
    fetchTooLarge: 'Those messages add up to more than 16 MB. Fetch fewer.',
  },
} as const;
