export const components = {
  loading: 'Loading',
  errorTitle: 'Something went wrong',
  dismissMessage: 'Dismiss message',
  clearFilter: 'Clear filter: %{label}',
  calendar: {
    previousMonth: 'Previous month',
    nextMonth: 'Next month',
    today: 'Today, %{date}',
    selected: 'selected',
    chooseStart: 'Tap the first day',
    chooseEnd: 'Now tap the last day',
    dayCount: { one: '1 day', other: '%{count} days' },
    maxDayCount: 'Choose up to %{count} days',
    apply: 'Use these dates',
  },
};
