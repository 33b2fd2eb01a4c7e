export const upgrade = {
  title: 'Room for everything',
  freePlan:
    'The free plan holds {{universeLimit}} universes with {{objectLimit}} objects in each.',
  fullVersion: 'You have the full version.',
  violation: {
    universes: 'That would make {{requiredCount, number}} universes',
    objects:
      'That would make {{requiredCount, number}} objects in one universe',
    message: 'Everything you already have stays editable.',
  },
  usage: {
    universesLabel: 'Universes',
    universes: '{{usedCount, number}} of {{limit}}',
    objects: '{{usedCount, number}} of {{limit}} objects',
    limitReached: 'Limit reached · {{usedCount, number}} of {{limit}}',
  },
  benefits: {
    title: 'With the full version',
    universes: 'Unlimited universes',
    objects: 'Unlimited objects in each',
    devices: 'On every signed-in device',
  },
  terms: 'One-time purchase, no subscription',
  purchase: 'Unlock Asterism',
  restore: 'Restore purchase',
  unlocked: 'Asterism is unlocked. Thank you!',
  refunded: 'Your purchase was refunded. Everything you have stays editable.',
  usedByOtherAccount:
    'Your purchase is linked to another account. This device stays unlocked.',
  outcomes: {
    pending: {
      title: 'Payment pending',
      message:
        'Asterism unlocks by itself once the store confirms it. You can close this screen.',
    },
    failed: {
      title: 'The payment didn’t go through',
      message: 'Check your payment method in the store, then try again.',
    },
    cancelled: { title: 'Purchase cancelled', message: 'You weren’t charged.' },
    unavailable: {
      title: 'The store isn’t available',
      message: 'Check your connection, and that this device allows purchases.',
    },
    notFound: {
      title: 'No purchase found',
      message:
        'Use the store account that you paid with, or sign in to Asterism in Settings.',
    },
  },
  account: {
    signedOut: {
      title: 'Unlocked on this device',
      message: 'Sign in to unlock your other devices too.',
    },
    unsent: {
      title: 'Unlocked on this device',
      message:
        'The purchase will be added to your account as soon as the server can confirm it.',
    },
    recorded: {
      title: 'Linked to your account',
      message: 'Sign in on another device to unlock it too.',
    },
    usedByOtherAccount: {
      title: 'Linked to another account',
      message:
        'A purchase unlocks one account. This device stays unlocked. On other devices, sign in with the address that you first used with it.',
    },
    invalid: {
      title: 'Not added to your account',
      message:
        'The store didn’t confirm this purchase, so it unlocks only this device. Asterism checks again each time you open it.',
    },
  },
} as const;
