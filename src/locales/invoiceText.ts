import { type Invoice, MAX_TAX_DECIMALS } from '@/domain/documents/invoice';
import { memoize } from '@/utils/memoize';

import type { Localization } from './localization';
import type { Translate } from './translate';

const getFactorFormat = memoize(
  (localeTag: string) =>
    new Intl.NumberFormat(localeTag, { maximumFractionDigits: MAX_TAX_DECIMALS }),
);

/** Formats a tax rate or an overtime multiplier with the decimal mark of the amounts beside it. */
export function formatFactor(value: number, { language, device }: Localization): string {
  return getFactorFormat([language, device.regionCode].filter(Boolean).join('-')).format(value);
}

/** `Due on receipt` or `Due in 30 days` */
export function describeTerms(termDays: number, t: Translate): string {
  return termDays === 0
    ? t('documents.details.dueOnReceipt')
    : t('documents.details.dueInDays', { count: termDays });
}

export function describeDuplicateNumber(invoice: Invoice, { t, formatDate }: Localization): string {
  return t('documents.details.duplicateNumber', {
    number: invoice.number,
    client: invoice.clientName,
    date: formatDate(invoice.issueDate, 'monthDayYear'),
  });
}
