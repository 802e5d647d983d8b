import { type ReactElement, useState } from 'react';

import { EmptyState, StackPage } from '@/components';
import { useSiteFormValues } from '@/hooks/sites';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

import { SiteEditor } from './SiteEditor';

export function SiteEditorScreen({
  navigation,
  route,
}: StackScreenProps<'SiteEditor'>): ReactElement {
  const { t } = useLocalization();
  const siteId = route.params?.siteId ?? null;
  // Held in state, so that the form stays on screen while it slides away after a deletion.
  const [defaultValues] = useState(useSiteFormValues(siteId));
  if (defaultValues) return <SiteEditor siteId={siteId} defaultValues={defaultValues} />;

  return (
    <StackPage title={t('sites.editor.editTitle')} onClose={navigation.goBack}>
      <EmptyState
        icon="location"
        tone="neutral"
        title={t('sites.editor.missingTitle')}
        message={t('sites.editor.missingBody')}
        action={{ label: t('common.back'), variant: 'tinted', onPress: navigation.goBack }}
      />
    </StackPage>
  );
}
