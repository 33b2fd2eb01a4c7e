export const tutorials = {
  title: 'Tutorials',
  progress: '{{watchedCount, number}} of {{totalCount, number}} watched',
  upNext: 'Up next',
  more: 'More tutorials',
  all: 'All tutorials',
  allWatched: 'You’ve watched them all',
  allWatchedHint: 'Play any of them again whenever you like.',
  watched: 'Watched',
  play: 'Play',
  playNamed: 'Play {{title}}',
  hint: {
    title: 'New to {{pluralName}}?',
    action: 'Watch tutorial',
    dismiss: 'Dismiss hint',
  },
  player: {
    next: 'Next: {{title}}',
    error: 'This video can’t be played',
    errorHint: 'Try again, or choose another tutorial.',
    removed: 'This tutorial is no longer available',
  },
} as const;
