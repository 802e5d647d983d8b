export const surfaces = {
  today: 'Today',
  thisShift: 'This shift',
  onTheClock: 'On the clock',
  onBreak: 'On break',
  offTheClock: 'Off the clock',
  started: 'Started %{time}',
  breakSince: 'Break since %{time}',
  asOf: 'as of %{time}',
  clockIn: 'Clock In',
  clockOut: 'Clock Out',
  channelName: 'Running shift',
  timerExpired: 'Open the app for your hours',
};
