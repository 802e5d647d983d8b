import { getNextInvoiceNumber, incrementInvoiceNumber } from './invoiceNumber';

describe('incrementInvoiceNumber', () => {
  it.each([
    ['INV-0009', 'INV-0010'],
    ['INV-9999', 'INV-10000'],
    ['7', '8'],
    ['2027-014', '2027-015'],
    ['14/2027', '15/2027'],
    ['104-RC', '105-RC'],
    ['Maple', 'Maple-2'],
    ['20270108000000000001', '20270108000000000002'],
  ])('increments %s to %s', (invoiceNumber, expected) => {
    expect(incrementInvoiceNumber(invoiceNumber)).toBe(expected);
  });
});

describe('getNextInvoiceNumber', () => {
  it.each([
    [[], 'INV-0001'],
    [['2027-001', 'INV-0040'], '2027-002'],
    [['INV-0002', 'inv-0003', 'INV-0004'], 'INV-0005'],
  ])('follows %j with %s', (numbers, expected) => {
    expect(getNextInvoiceNumber(numbers.map((number) => ({ number, deletedAt: null })))).toBe(
      expected,
    );
  });
});
