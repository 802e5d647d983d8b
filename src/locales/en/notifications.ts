export const notifications = {
  channelName: 'Jobsite reminders',
  confirm: 'Confirm',
  countDrive: 'Count the drive',
  arrival: {
    title: 'Clock in at %{site}?',
    body: 'Confirm to clock in at %{time}.',
  },
  departure: {
    title: 'Clock out of %{site}?',
    body: 'Confirm to clock out at %{time}.',
  },
  switch: {
    title: 'Switch to %{site}?',
    body: 'Confirm to clock out at %{shiftEnd} and back in at %{start}.',
  },
  visit: {
    title: 'Worked at %{site}, %{times}?',
    titleWithoutEnd: 'Worked at %{site} from %{time}?',
    body: 'Confirm to save %{duration}.',
    bodyWithShiftEnd: 'Confirm to end your running shift at %{shiftEnd} and save %{duration}.',
  },
  longShift: {
    title: 'Still working at %{site}?',
    titleWithoutSite: 'Still working?',
    body: "You've been on the clock since %{time}. Tap to check your shift.",
  },
  needsTime: 'When did you finish? Tap to choose the time.',
  needsSite: 'Tap to choose a jobsite and clock in.',
  tooShort: 'Your shift only just started. Tap to keep or discard it.',
  notRecorded: 'Nothing was recorded',
  test: {
    title: 'This is a test reminder',
    body: 'Reminders to clock in and out will show up like this.',
  },
};
