export const billing = {
  pro: 'Pro',
  productName: 'Jobsite Timesheet Pro',
  errors: {
    proRequired: 'This needs Pro. Subscribe or restore your purchase in Settings.',
    offline: "You're offline. Connect to the internet and try again.",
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
