import { getStateFromPath } from './deepLinks';

describe('getStateFromPath', () => {
  it('selects the tab that the path names', () => {
    expect(getStateFromPath('pay-period')?.routes[0]?.state?.routes).toEqual([
      { name: 'PayPeriod' },
    ]);
  });

  it('ignores query parameters', () => {
    expect(getStateFromPath('/today?action=clockIn')).toEqual(getStateFromPath('today'));
  });

  it.each(['', 'clock-in', 'EntryEditor?entryId=1'])('returns no state for the path %j', (path) => {
    expect(getStateFromPath(path)).toBeUndefined();
  });
});
