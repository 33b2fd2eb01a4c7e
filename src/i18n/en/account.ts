export const account = {
  section: 'Account',
  signedOut: 'Not signed in',
  signIn: 'Sign in',
  plans: {
    free: 'Free plan · <action>Upgrade</action>',
    full: 'Full version',
  },
  unsyncedCount_one: '{{count, number}} change hasn’t synced',
  unsyncedCount_other: '{{count, number}} changes haven’t synced',
  unsyncedUnknown: 'Some changes may not have synced',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your data stays on this device, and stops syncing.',
    unsyncedHint:
      'Your other devices stay out of date until you sign in here again.',
  },
  switch: {
    title: 'Remove the previous account’s data?',
    message:
      'This device holds the data of {{previousEmail}}. To sign in as {{nextEmail}}, remove it first. It is never added to another account.',
    unsyncedHint:
      'Unsynced changes are lost forever. Back up, or sync the previous account first.',
    confirm: 'Remove data',
  },
  delete: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your account and everything it holds in the cloud are deleted forever. What is on this device stays here.',
    prompt: 'Type “{{email}}” to confirm',
    done: 'Account deleted',
  },
} as const;
