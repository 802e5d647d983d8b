import { formatCsv } from './csv';

describe('formatCsv', () => {
  it('starts with a byte-order mark and separates rows with CRLF', () => {
    expect(formatCsv(['Site', 'Minutes'], [['Peña', 90]])).toBe('\uFEFFSite,Minutes\r\nPeña,90');
  });

  it('quotes commas and quotation marks', () => {
    expect(formatCsv(['Site'], [['Peña, "Lot 4"']])).toContain('"Peña, ""Lot 4"""');
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line'])(
    'escapes the formula %j',
    (text) => {
      expect(formatCsv(['Note'], [[text]])).toContain(`"'${text}"`);
    },
  );
});
