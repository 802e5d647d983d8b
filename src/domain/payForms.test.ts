import { createOvertimeFormSchema, createRateFormSchema, toOvertimeFormValues } from './payForms';

describe('overtime form schema', () => {
  const schema = createOvertimeFormSchema((error) => error.code);
  const settings = {
    dailyOtHours: 7.6,
    weeklyOtHours: null,
    otMultiplier: 1.333,
    workweekStartDay: 0,
  };
  const values = toOvertimeFormValues(settings);

  it('is the inverse of toOvertimeFormValues', () => {
    expect(schema.parse(values)).toEqual(settings);
  });

  it('accepts a multiplier with a multiplication sign', () => {
    expect(schema.parse({ ...values, otMultiplier: '1,5x' }).otMultiplier).toBe(1.5);
  });

  it('ignores the text of a disabled threshold', () => {
    const dailyOtHours = { isEnabled: false, hours: 'abc' };
    expect(schema.parse({ ...values, dailyOtHours }).dailyOtHours).toBeNull();
  });

  it('reports an invalid threshold at its hours field', () => {
    const dailyOtHours = { isEnabled: true, hours: '25' };
    expect(schema.safeParse({ ...values, dailyOtHours }).error?.issues).toMatchObject([
      { path: ['dailyOtHours', 'hours'], message: 'outOfRange' },
    ]);
  });
});

describe('rate form schema', () => {
  it('parses a blank rate as null', () => {
    const schema = createRateFormSchema('USD', (error) => error.code);
    expect(schema.parse({ rate: ' ', scope: 'fromToday' }).rateCents).toBeNull();
  });
});
