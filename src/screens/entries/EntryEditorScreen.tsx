import type { ReactElement } from 'react';

import { EmptyState, StackPage } from '@/components';
import { isFinished, isLocked } from '@/domain/entry';
import { useEntry, useInitialEntryDraft } from '@/hooks/entries';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

import { EntryForm } from './EntryForm';
import { LockedEntry } from './LockedEntry';

export function EntryEditorScreen({
  navigation,
  route,
}: StackScreenProps<'EntryEditor'>): ReactElement {
  const { t } = useLocalization();
  const initial = useInitialEntryDraft(route.params ?? {});
  const storedEntry = useEntry(route.params?.entryId);

  if (!initial) {
    return (
      <StackPage title={t('entries.editor.viewTitle')} onClose={navigation.goBack}>
        <EmptyState
          icon="trash"
          tone="neutral"
          title={t('entries.editor.notFoundTitle')}
          message={t('entries.editor.notFoundBody')}
          action={{ label: t('common.back'), variant: 'tinted', onPress: navigation.goBack }}
        />
      </StackPage>
    );
  }
  if (storedEntry && isFinished(storedEntry) && isLocked(storedEntry)) {
    return (
      <LockedEntry
        entry={storedEntry}
        onClose={navigation.goBack}
        onOpenSubmissions={() => navigation.replace('Submissions')}
      />
    );
  }
  return <EntryForm initial={initial} storedEntry={storedEntry} onClose={navigation.goBack} />;
}
