export const billing = {
  pro: 'Pro',
  productName: 'Jobsite Timesheet Pro',
  headline: 'Turn hours into pay',
  features: {
    rates: 'Pay rates and earnings',
    overtime: 'Overtime and unpaid breaks',
    documents: 'PDF invoices, timesheets and CSV',
    insights: 'Statistics and schedule',
  },
  plans: 'Plans',
  annual: {
    name: 'Annual',
    interval: 'a year',
    price: '%{price} a year.',
    priceAfterTrial: 'Then %{price} a year.',
  },
  monthly: {
    name: 'Monthly',
    interval: 'a month',
    price: '%{price} a month.',
    priceAfterTrial: 'Then %{price} a month.',
  },
  savings: 'Save %{percent}%',
  trial: {
    day: {
      one: '1 day free',
      other: '%{count} days free',
    },
    month: {
      one: '1 month free',
      other: '%{count} months free',
    },
  },
  startTrial: {
    day: {
      one: 'Start 1-day free trial',
      other: 'Start %{count}-day free trial',
    },
    month: {
      one: 'Start 1-month free trial',
      other: 'Start %{count}-month free trial',
    },
  },
  subscribe: 'Subscribe',
  renewal: 'Renews until you cancel.',
  staysFree: 'Tracking your hours stays free.',
  restore: 'Restore Purchases',
  termsLink: 'Terms',
  privacyLink: 'Privacy',
  pricesFailed: "Prices couldn't be loaded",
  checkoutFailed: "Pro wasn't turned on",
  offlineTitle: "You're offline",
  notices: {
    cancelled: {
      title: 'Purchase canceled',
      body: "You weren't charged.",
    },
    pending: {
      title: 'Waiting for the store',
      body: 'Pro turns on as soon as the payment is confirmed. You can close this screen.',
    },
    nothingToRestore: {
      title: 'No subscription found',
      body: 'Check that this phone uses the store account that bought Pro.',
    },
  },
  activated: {
    purchased: 'Welcome to Pro',
    restored: 'Pro is restored',
    alreadySubscribed: "You already have Pro, so you weren't charged again",
  },
  subscribed: {
    headline: 'You have Pro',
    status: 'Your subscription is active',
    manage: 'Manage subscription',
    manageBody: 'See your renewal date, change plans or cancel in the store.',
  },
  locked: {
    title: 'This is part of Pro',
    body: 'Everything you saved is kept and comes back with Pro.',
    action: 'See plans',
  },
  terms: {
    title: 'Terms of use',
    free: {
      title: 'What is free',
      body: 'Jobsites, reminders, entries and pay period totals are free and need no account. Pro adds rates, overtime, breaks, statistics, the schedule and exports.',
    },
    payment: {
      title: 'Payment and renewal',
      body: 'Pro is a monthly or annual subscription, charged to your store account at the price shown before you confirm. It renews by itself unless you cancel at least 24 hours before the period ends.',
    },
    trial: {
      title: 'Free trial',
      body: 'The store decides who can have a trial. It becomes a paid subscription unless you cancel at least 24 hours before it ends.',
    },
    cancellation: {
      title: 'Canceling and refunds',
      body: 'Cancel in your store account at any time, and keep Pro until the paid period ends. Deleting the app or your crew account does not cancel it. The store handles refunds.',
    },
    data: {
      title: 'Your records',
      body: "Your records are yours and are kept on this phone, so make a backup now and then. When Pro ends, its data is hidden and kept, and your hours don't change.",
    },
    accuracy: {
      title: 'Check your numbers',
      body: "Reminders depend on your phone and can be late or missing. Earnings follow the rates and rules you enter, and aren't legal, tax or payroll advice. Check totals before you send them.",
    },
  },
  errors: {
    proRequired: 'This needs Pro. Subscribe or restore your purchase in Settings.',
    offline: 'Connect to the internet to reach the store.',
    getProducts:
      "The store didn't send its prices. Check that you're signed in to it and try again.",
    getEntitlement: "The store didn't answer. Check that you're signed in to it and try again.",
    purchase:
      "The purchase didn't go through. Check your payment method in the store and try again.",
    restore:
      "Your purchases couldn't be restored. Check that you're signed in to the store and try again.",
    openSubscriptionPage:
      "The store couldn't be opened. Look under Subscriptions in your store account.",
  },
};
