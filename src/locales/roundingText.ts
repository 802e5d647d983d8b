import type { RoundingRule } from '@/domain/rounding';

import type { Translate } from './translate';

/** `Nearest 15 min` or `No rounding` */
export function describeRounding(
  { roundingMinutes, roundingMode }: RoundingRule,
  t: Translate,
): string {
  return roundingMinutes === 0
    ? t('entries.rounding.off')
    : t(`entries.rounding.rules.${roundingMode}`, { minutes: roundingMinutes });
}
