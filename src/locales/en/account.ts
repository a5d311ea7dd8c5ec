export const account = {
  signedOut: 'Not signed in',
  optional: 'Everything works without an account.',
  local: 'Local account',
  signOutHint:
    'Signing out stops this account’s notifications. Your followed trains stay.',
  signIn: 'Sign in',
  signOut: 'Sign out',
  signInFailed: 'You could not be signed in. Try again.',
} as const;
