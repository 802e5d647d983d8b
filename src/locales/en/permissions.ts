export const permissions = {
  title: 'Permissions',
  remindersOff: 'Reminders are off',
  fix: 'Fix',
  statusUnavailable:
    "Your phone didn't say what this app is allowed to do. You can still clock in and out.",
  openSettings: 'Open phone settings',
  summary: {
    readyTitle: 'Ready for reminders',
    readyBody: 'Your phone allows everything they need.',
    blockedBody: {
      one: '1 setting needs a change. You can still clock in and out.',
      other: '%{count} settings need a change. You can still clock in and out.',
    },
    noSitesTitle: 'No jobsite has reminders on',
    noSitesBody: 'Your phone is ready. Add a jobsite, or turn on "Remind me here" for one.',
  },
  checklist: { title: 'What reminders need', on: 'On', off: 'Off', pending: 'Not yet' },
  problems: {
    locationOff: {
      title: 'Phone location',
      summary: "Turn on your phone's location",
      detail: "Location is off for the whole phone. On an iPhone, it's under Privacy & Security.",
    },
    locationNotAlways: {
      title: 'Location: Always',
      summary: 'Set location access to Always',
      detail:
        'Reminders come while the app is closed. Under Location, choose "Always" or "Allow all the time".',
    },
    locationApproximate: {
      title: 'Precise location',
      summary: 'Turn on precise location',
      detail:
        'An approximate location is too rough to find a jobsite. Under Location, turn on "Precise".',
    },
    notificationsOff: {
      title: 'Notifications',
      summary: 'Allow notifications',
      detail: 'A reminder is a notification with a Confirm button.',
    },
  },
  explainer: {
    title: 'Turn on reminders',
    disclosure:
      'Jobsite Timesheet uses your location to remind you to clock in and out at your jobsites, even when the app is closed or not in use.',
    locationTitle: 'Allow location',
    locationBody: 'Keep "Precise" on',
    alwaysTitle: 'Then choose Always',
    alwaysBody: 'Some phones say "Allow all the time"',
    notificationsTitle: 'Allow notifications',
    notificationsBody: 'One tap records the time',
    privacy: 'Your location stays on this phone.\nNo trail is kept.',
    accept: 'Continue',
    decline: 'Not now',
    enabled: 'Reminders are on',
  },
  readingErrors: {
    locationOff: "Your phone's location is off. Turn it on and try again.",
    locationDenied: 'Location access is off for this app. Allow it and try again.',
    locationApproximate:
      'Your phone gives this app only an approximate location. Turn on "Precise" and try again.',
    noPosition: "Your phone couldn't find its location. Step into the open and try again.",
    noNetwork: "Your phone isn't on Wi-Fi, or it won't share the name. You can type it instead.",
  },
  test: {
    send: 'Send a test reminder',
    sent: 'Test reminder sent',
    notificationsOff: 'Allow notifications first, then send the test again.',
  },
  events: {
    title: 'Recent arrivals and departures',
    empty: 'Nothing yet',
    emptyBody: 'Your next jobsite visit shows up here.',
    enter: 'Arrived',
    exit: 'Left',
    wifi: 'Joined Wi-Fi',
    before: 'before %{time}',
    footnote: 'Only the jobsite and the time are kept, for %{dayCount} days.',
  },
  tips: {
    title: 'For reliable reminders',
    forceQuitTitle: "Don't force-quit the app",
    forceQuitBody: 'Swiping it away can stop reminders until you open it again.',
    batteryTitle: 'Check battery savers',
    batteryBody: 'Power saving and Do Not Disturb can delay or hide a reminder.',
    delayTitle: 'Allow a few minutes',
    delayBody: 'Phones can notice late, or miss a visit. You can always change the time.',
  },
};
