import type { ReactElement } from 'react';

import { Button, Columns } from '@/components';
import type { DateRange } from '@/domain/dates';
import { useProGate } from '@/hooks/pro';
import { useLocalization } from '@/locales/LocalizationContext';

export function PeriodActions({ range }: { range: DateRange }): ReactElement {
  const { t } = useLocalization();
  const { isPro, navigateWithPro } = useProGate();
  return (
    <Columns minColumnWidth={96}>
      <Button
        variant="tinted"
        icon={isPro ? 'share-outline' : 'lock-closed'}
        label={t('period.sheet.export')}
        onPress={() => navigateWithPro('Export', { range })}
      />
    </Columns>
  );
}
