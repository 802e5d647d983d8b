export const settings = {
  sections: { hours: 'Hours', pay: 'Pay', phone: 'This phone', data: 'Your data' },
  rounding: 'Rounding',
  payPeriod: 'Pay period',
  branding: 'Business branding',
  subscriptionActive: 'Active',
  permissions: 'Permissions',
  permissionsOk: 'All set',
  permissionsToFix: '%{count} to fix',
  appearance: { title: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', system: 'Automatic', en: 'English', es: 'Español' },
  version: 'Jobsite Timesheet %{version}',
  deleteData: {
    action: 'Delete all local data',
    title: 'Delete everything on this phone?',
    message:
      "Your jobsites, entries, schedule, invoice history and settings will be erased, along with any hours still waiting to be sent. You'll be signed out. This can't be undone, so save a backup first if you might need them.",
    confirm: 'Delete everything',
    done: 'All local data was deleted',
    incomplete:
      "Not everything could be deleted. Your phone's storage may be full: free up space and try again.",
  },
  privacy: {
    title: 'Privacy',
    heading: 'Your hours are yours',
    intro: 'What the app keeps, where it keeps it, and who can see it.',
    local: {
      title: 'Your records stay on this phone',
      body: "Jobsites, hours, notes and rates leave it only when you share a backup or an export, or submit hours to your employer. On an iPhone, your own iCloud or computer backup includes them. Android's automatic backup does not.",
    },
    location: {
      title: 'No location trail',
      body: 'Your phone tells the app when you arrive at or leave a saved jobsite. The app keeps the jobsite and the time for 45 days, or longer while a running shift needs them. The only positions it saves are your jobsite pins.',
    },
    map: {
      title: 'The map',
      body: "When you edit a jobsite, your phone's map provider, Apple or Google, loads the map of the area on screen.",
    },
    crew: {
      title: 'Your employer sees daily totals',
      body: 'An account is needed only to join a crew. The server keeps your email, name and language, and the total for each day you submit. It never gets jobsites, clock times, notes, rates or locations.',
    },
    tracking: {
      title: 'No ads, no trackers',
      body: 'The app has no advertising or analytics. The App Store or Google Play handles Pro payments, and the app never sees your card.',
    },
    deletion: {
      title: 'Delete it whenever you like',
      body: 'In Settings, Delete account removes your account and submissions from the server, and Delete all local data erases what is on this phone.',
    },
  },
};
