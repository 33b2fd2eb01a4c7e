export const signIn = {
  tagline: 'Everything you keep,\nlinked together.',
  standard: {
    title: 'Sign in to sync',
    message: 'We send a one-time code. No password needed.',
    skip: 'Continue without an account',
  },
  expired: {
    title: 'Sign in again',
    message:
      'You were signed out, so sync has paused. Everything is still on this device, and your changes upload once you sign in.',
    skip: 'Continue without syncing',
  },
  email: 'E-mail',
  emailPlaceholder: 'you@example.com',
  sendCode: 'Send code',
  or: 'or',
  skipHint: 'Your data stays on this device until you sign in.',
  verifying: 'Signing in…',
  code: {
    title: 'Check your e-mail',
    message: 'Enter the 6-digit code we sent to\n<email>{{email}}</email>',
    label: '6-digit code',
    resend: 'Resend code',
    resendCountdown: 'Resend code in <time>{{time}}</time>',
    resent: 'New code sent',
    changeEmail: 'Use a different e-mail',
    linkHint: 'The link in the e-mail signs you in too.',
  },
  link: {
    pendingTitle: 'Checking your link',
    pendingMessage: 'This only takes a moment.',
    failedTitle: 'This link didn’t sign you in',
    requestCode: 'Get a new code',
    signedInTitle: 'You’re already signed in',
    signedInMessage:
      'This device uses {{email}}. To use another account, sign out in Settings first.',
  },
} as const;
