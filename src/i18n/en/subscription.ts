export const subscription = {
  title: 'Subscription',
  plans: { monthly: 'Monthly', yearly: 'Yearly' },
  planTitles: { monthly: 'Monthly plan', yearly: 'Yearly plan' },
  periods: { monthly: 'a month', yearly: 'a year' },
  status: {
    trial: {
      badge: 'Free trial',
      title_one: '{{count}} day left',
      title_other: '{{count}} days left',
      message:
        'Full access until {{date}}. After that, this site is read-only until you choose a plan.',
    },
    lapsed: {
      badge: 'Read-only',
      title: 'No active plan',
      message:
        'Everything here is still yours to read, share and export. A plan lets you and your team edit again.',
    },
    suspended: {
      badge: 'On hold',
      title: '{{planTitle}}',
      message:
        'The store has paused this plan or couldn’t take payment. Fix it there, then tap Restore purchase.',
    },
    renewing: {
      badge: 'Active',
      title: '{{planTitle}}',
      message: 'Renews on {{date}}.',
    },
    changing: {
      badge: 'Active',
      title: '{{planTitle}}',
      message: 'Changes to the {{renewalPlanTitle}} on {{date}}.',
    },
    cancelled: {
      badge: 'Canceled',
      title: '{{planTitle}}',
      message: 'Full access until {{date}}. You won’t be charged again.',
    },
    gracePeriod: {
      badge: 'Payment failed',
      title: '{{planTitle}}',
      message:
        'Update your payment method in the store by {{date}} to keep editing.',
    },
    granted: {
      badge: 'Active',
      title: 'Full access',
      message: 'Paid through {{date}}, outside the app stores.',
    },
  },
  trialProgress: 'Trial days left',
  choosePlan: 'Choose a plan',
  changePlan: 'Change plan',
  currentPlan: 'Current',
  saving: 'Save {{percent}}%',
  included: {
    title: 'Every plan includes',
    photos: 'The dated photo log and tasks from photos',
    team: 'Your whole team, at no extra cost',
    modules: 'Every tile, from walkthroughs to the ledger',
  },
  subscribe: 'Subscribe for {{price}} {{period}}',
  switchPlan: 'Switch to {{price}} {{period}}',
  terms: 'For this site only. Renews until you cancel in the store.',
  restore: 'Restore purchase',
  manage: {
    app_store: 'Manage in the App Store',
    google_play: 'Manage in Google Play',
    hint: 'Cancel, or change how you pay',
  },
  sandbox: 'Test purchase',
  outcomes: {
    purchased: 'Thank you. Your plan is active.',
    restored: 'Your plan is restored.',
    cancelled: 'Purchase canceled. You weren’t charged.',
    pending:
      'The store is waiting for approval or payment. Your plan starts once that goes through.',
    unconfirmed:
      'Your purchase went through, but we couldn’t confirm it yet. We’ll try again, so there is no need to pay twice.',
    purchaseFailed:
      'The store couldn’t complete the purchase. Check your payment method and try again.',
    storeUnavailable: 'Couldn’t reach the store. Try again.',
    notFound: 'This store account has no active plan for this site.',
    otherStoreAccount:
      'This plan is billed to another store account. Change it from a phone that is signed in to that account.',
  },
  pricesFailed: 'Couldn’t load prices from the store.',
  noBilling: {
    title: 'This app can’t take purchases',
    message:
      'Ask whoever runs your Siteroll server to extend this site’s plan.',
  },
  endingWarning_one:
    'This site’s plan ends in {{count}} day. Renew it to keep editing.',
  endingWarning_other:
    'This site’s plan ends in {{count}} days. Renew it to keep editing.',
} as const;
