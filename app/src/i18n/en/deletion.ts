export const deletion = {
  title: 'Delete account',
  blocked: {
    customer: {
      title: '{{number}} is still active',
      detail: 'You can delete your account once it is delivered or cancelled.',
      open: 'Open order',
    },
    driver: {
      title: '{{number}} is still yours',
      detail: 'You can delete your account once you finish it or hand it back.',
      open: 'Open job',
    },
  },
  balance: '{{amount}} is still in your wallet',
  unpaid_one: 'You owe {{amount}} for {{count}} delivery',
  unpaid_other: 'You owe {{amount}} for {{count}} deliveries',
  settle: 'We keep your contact details for up to {{days}} days to settle it.',
  goes: {
    title: 'Erased within {{days}} days',
    customer: [
      'Your profile, sign-in address and saved places',
      'Addresses, contacts, signatures and routes on your orders',
      'Your tickets and notifications',
    ],
    driver: [
      'Your profile, sign-in address, licence date and vehicle',
      'Your plate and positions on past jobs',
      'Your tickets and notifications',
    ],
  },
  stays: {
    title: 'Kept, without your name',
    customer: [
      'Order totals and wallet amounts, for our books',
      'Timelines, ratings and temperature readings',
    ],
    driver: ['Fees and job totals, for our books', 'Timelines, ratings and temperature readings'],
  },
  action: 'Delete my account',
  question: 'Delete your account?',
  final:
    'You are signed out on every phone, and it can’t be undone. Signing in again starts an empty account.',
  confirm: 'Delete for good',
  keep: 'Keep my account',
} as const;
