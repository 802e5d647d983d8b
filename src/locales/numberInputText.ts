import type { NumberInputError } from '@/domain/numberInput';

import type { Translate } from './translate';

export function describeNumberInputError(
  { code, ...params }: NumberInputError,
  t: Translate,
): string {
  return t(`pay.numberErrors.${code}`, params);
}
