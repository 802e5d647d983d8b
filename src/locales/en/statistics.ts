export const statistics = {
  title: 'Statistics',
  range: { label: 'Time range', weeks: '%{weekCount} weeks', year: 'Year' },
  thisWeek: 'This week so far',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  hours: {
    title: 'Hours per week',
    average: 'average',
    averageBasis: {
      one: 'The average covers 1 finished week.',
      other: 'The average covers %{count} finished weeks.',
    },
    soFar: 'so far',
    noAverage: 'Your average appears when this week ends.',
    total: 'Total',
    overtime: 'Overtime',
  },
  earnings: {
    title: 'Earnings',
    chart: 'Earnings per week',
    total: 'total',
    noRate: 'No rate',
    noRateBody: 'Set your hourly rate to see what you earn each week.',
    unrated: '%{duration} hours have no rate and are left out.',
  },
  sites: { title: 'Hours per site' },
  empty: {
    title: 'No hours to chart yet',
    rangeTitle: 'No hours in these weeks',
    body: 'Finish a shift or add an entry to see your hours and earnings by week.',
    action: 'Add an entry',
  },
};
