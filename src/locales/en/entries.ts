export const entries = {
  runningTimes: '%{start} – now',
  locked: "This entry was sent to your employer, so it can't be changed.",
  violations: {
    startInFuture: "The start can't be in the future",
    endInFuture: "The end can't be in the future",
    endNotAfterStart: 'End must be later than start',
    tooLong: 'An entry can be at most 24 hours long',
    overlap: 'This overlaps another entry',
    breakEndNotAfterStart: 'A break must end after it starts',
    breakOutsideEntry: 'A break must lie inside its entry',
    breaksOverlap: "Breaks can't overlap each other",
  },
};
