export const api = {
  errors: {
    offline: 'Can’t reach the server. Check your connection.',
    timeout: 'The server took too long to answer. Check your connection.',
    unauthorized: 'You’ve been signed out. Sign in again to keep syncing.',
    notFound: 'The server couldn’t find that. Try updating the app.',
    conflict: 'The server’s data has changed. Try again.',
    tooLarge: 'That’s too large to upload.',
    rateLimited: 'Too many attempts. Wait a while, then try again.',
    invalidRequest: 'The server didn’t accept that. Try updating the app.',
    mailUnavailable: 'The e-mail couldn’t be sent. Try again in a moment.',
    server: 'The server had a problem. Try again in a moment.',
  },
  signIn: {
    invalidEmail: 'Enter an e-mail address like name@example.com.',
    invalidCode: 'Enter the 6-digit code from the e-mail.',
    wrongCode: 'That code isn’t right. Use the newest one that we sent.',
    expiredRequest: 'That e-mail has expired. Ask for a new one.',
    linkRequired:
      'Too many wrong codes today. Tap the link in the e-mail instead.',
    expiredLink: 'That link has expired. Use the newest e-mail, or ask again.',
    noRequest:
      'Open the link on the device that asked for it, or ask for a new code here.',
  },
} as const;
