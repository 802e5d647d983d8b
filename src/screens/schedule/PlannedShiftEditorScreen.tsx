import type { ReactElement } from 'react';

import { EmptyState, StackPage } from '@/components';
import { useInitialShiftDraft } from '@/hooks/schedule';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

import { PlannedShiftForm } from './PlannedShiftForm';

export function PlannedShiftEditorScreen({
  navigation,
  route,
}: StackScreenProps<'PlannedShiftEditor'>): ReactElement {
  const { t } = useLocalization();
  const { plannedShiftId, date } = route.params ?? {};
  const initial = useInitialShiftDraft(plannedShiftId, date);

  if (!initial) {
    return (
      <StackPage onClose={navigation.goBack}>
        <EmptyState
          icon="trash"
          tone="neutral"
          title={t('schedule.editor.notFoundTitle')}
          message={t('schedule.editor.notFoundBody')}
          action={{ label: t('common.back'), variant: 'tinted', onPress: navigation.goBack }}
        />
      </StackPage>
    );
  }
  return <PlannedShiftForm initial={initial} isNew={!plannedShiftId} onClose={navigation.goBack} />;
}
