export const shifts = {
  saved: {
    clockedIn: 'Clocked in at %{time}',
    clockedOut: 'Clocked out at %{time}',
    switched: 'Switched to %{site} at %{time}',
    visit: 'Saved %{times} at %{site}',
    absence: 'Left out %{times}',
    startCorrected: 'Start changed to %{time}',
    siteChanged: 'Jobsite changed to %{site}',
    discarded: 'Shift discarded',
    breakStarted: 'Break started at %{time}',
    breakEnded: 'Break ended at %{time}',
    dismissed: 'Reminder dismissed',
  },
  outdated: {
    recorded: 'That time is already recorded.',
    changed: 'That reminder has changed, so nothing was recorded. Check the new one on Today.',
    expired: 'That reminder has expired, so nothing was recorded. Check the Pay period tab.',
    withdrawn: 'That reminder no longer applies, so nothing was recorded.',
  },
  errors: {
    alreadyRunning: "You're already on the clock. End that shift first.",
    notRunning: "You're not on the clock.",
    alreadyOnBreak: "You're already on a break.",
    notOnBreak: "You're not on a break.",
    undoConflict: "That can't be undone, because your entries have changed since.",
    detectionNotSaved:
      "An arrival or departure couldn't be saved. Your phone's storage may be full: free up space so that reminders keep working.",
  },
};
