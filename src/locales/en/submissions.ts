export const submissions = {
  title: 'Submissions',
  additional: 'Additional hours',
  fixPeriod: 'Fix this period',
  openPeriod: 'Open this period',
  dismiss: 'Dismiss',
  showOlder: 'Show older',
  loadFailed: "Couldn't load the hours",
  refreshFailed: "Couldn't update",
  lostMessage:
    "These hours didn't reach your employer. They're unlocked, so you can submit them again.",
  removedMessage:
    "Your membership ended before these hours were reviewed. If they're still owed to you, tell your employer.",
  status: {
    waiting: 'Waiting for connection',
    sending: 'Sending',
    failed: 'Not sent',
    pending: 'Pending',
    approved: 'Approved',
    rejected: 'Rejected',
  },
  empty: {
    title: 'Nothing submitted yet',
    message: 'Open a pay period and tap Submit to send its daily totals.',
    action: 'Open pay period',
  },
  signedOut: {
    title: 'Sign in to see your submissions',
    message: "They're kept with your account.",
  },
  submit: {
    action: 'Submit',
    title: 'Submit hours',
    confirm: 'Submit %{hours} hours',
    link: 'Link these entries',
    privacy:
      'Only these totals go to %{orgName}: no jobsites, clock times, notes, rates or locations. Your entries lock once submitted.',
    notEnded: "This period isn't over",
    notEndedBody: 'It runs through %{date}. Later hours need another submission.',
    visits: {
      one: "1 jobsite visit isn't recorded",
      other: "%{count} jobsite visits aren't recorded",
    },
    visitsBody: 'If you worked then, add that time before you submit.',
    excluded: {
      one: '1 entry is left out',
      other: '%{count} entries are left out',
    },
    excludedBody: "Running and unconfirmed entries aren't sent.",
    additionalBody: 'These go on top of the hours already approved for this period.',
    unlinked: '%{hours} hours are already approved on these days',
    unlinkedBody:
      'They were sent from another phone or before a restore. Submit only if this is different work, or it will count twice.',
    duplicate: '%{hours} hours are left out',
    duplicateBody: 'Their days were already submitted with the same totals.',
    identical: 'Already submitted',
    identicalBody: 'Your entries will be linked to that submission. Nothing is sent twice.',
    blocked: "%{period} hasn't been reviewed yet",
    blockedBody:
      'Withdraw it to send all the hours together, or send these once it has been reviewed.',
    withdrawEarlier: 'Withdraw the earlier one',
  },
  withdraw: {
    action: 'Withdraw',
    submission: 'Withdraw submission',
    title: 'Withdraw %{period}?',
    message:
      "Your employer won't see these hours until you submit them again. Your entries are unlocked.",
    done: 'Submission withdrawn',
  },
  period: {
    unsubmitted: '%{hours} not submitted',
  },
  detached: {
    badge: 'Locked',
    hint: "Submitted from an account that isn't signed in",
    unsentHint: 'Sign in as %{email}',
    title: 'Locked on this phone',
    body: "These hours were submitted from an account that isn't signed in. Sign in with it to get their status.",
    unlock: 'Unlock',
    confirmTitle: 'Unlock %{period}?',
    confirmMessage:
      "Your employer may already have them, and unlocking doesn't take them back. Ask before you submit them again, so they don't count twice.",
    done: 'Entries unlocked',
  },
  notices: {
    rejected: '%{period} was rejected',
    failed: "%{period} wasn't sent",
    fixHint: 'Tap to see why',
    waiting: {
      one: '1 unsent submission',
      other: '%{count} unsent submissions',
    },
    review: {
      one: '1 submission to review',
      other: '%{count} submissions to review',
    },
    reviewHint: 'Your crew is waiting',
    dismissLabel: 'Dismiss: %{title}',
  },
  errors: {
    notMember: 'Join an organization before you submit hours.',
    noHours: 'This period has no hours left to submit.',
    hoursChanged: 'Your hours just changed. Check the totals and submit again.',
    overlap: "Some of these dates haven't been reviewed yet. Withdraw that submission first.",
  },
};
