import {
  createPeriodDraft,
  getSelectableDates,
  selectPeriodDate,
  selectPeriodType,
} from './payPeriodDraft';

const weeklyDraft = createPeriodDraft(
  { periodType: 'weekly', periodAnchor: '2024-01-01' },
  '2027-01-08',
);
const customDraft = selectPeriodType(weeklyDraft, 'custom');

it('uses the selected date as the anchor of a weekly rule', () => {
  expect(selectPeriodDate(weeklyDraft, '2027-01-06').rule.periodAnchor).toBe('2027-01-06');
});

it('initializes a custom rule with the highlighted period', () => {
  expect(customDraft.rule).toMatchObject({ periodStart: '2027-01-04', periodEnd: '2027-01-10' });
});

it('leaves a custom rule unchanged until both ends are selected', () => {
  expect(selectPeriodDate(customDraft, '2027-01-20')).toMatchObject({
    rule: customDraft.rule,
    isChoosingEnd: true,
  });
});

it.each([
  ['2027-01-06', '2027-01-20'],
  ['2027-01-20', '2027-01-06'],
])('orders the custom dates %s and %s', (first, second) => {
  expect(selectPeriodDate(selectPeriodDate(customDraft, first), second).rule).toMatchObject({
    periodStart: '2027-01-06',
    periodEnd: '2027-01-20',
  });
});

it('limits the second custom date to a period of 366 days', () => {
  expect(getSelectableDates(selectPeriodDate(customDraft, '2028-01-01'))).toEqual({
    minDate: '2027-01-01',
    maxDate: '2028-12-31',
  });
});
