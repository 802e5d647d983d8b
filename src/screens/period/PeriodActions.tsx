import type { ReactElement } from 'react';

import { Button, Columns } from '@/components';
import type { DateRange } from '@/domain/dates';
import { useIsCrewMember } from '@/hooks/account';
import { useProGate } from '@/hooks/pro';
import { useLocalization } from '@/locales/LocalizationContext';

import { SubmitPeriodButton } from '../submissions/SubmitPeriodButton';

export function PeriodActions({ range }: { range: DateRange }): ReactElement {
  const { t } = useLocalization();
  const { isPro, navigateWithPro } = useProGate();
  const isCrewMember = useIsCrewMember();
  return (
    <Columns minColumnWidth={96}>
      <Button
        variant="tinted"
        icon={isPro ? 'share-outline' : 'lock-closed'}
        label={t('period.sheet.export')}
        onPress={() => navigateWithPro('Export', { range })}
      />
      {isCrewMember && <SubmitPeriodButton range={range} />}
    </Columns>
  );
}
