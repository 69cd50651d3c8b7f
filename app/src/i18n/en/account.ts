export const account = {
  title: 'Account',
  signOut: 'Sign out',
} as const;
