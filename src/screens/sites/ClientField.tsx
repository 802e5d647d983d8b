import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { Button, FormTextField, ListGroup, ListRow, RadioRow, Sheet } from '@/components';
import { getClientKey } from '@/domain/client';
import { selectClientSuggestions } from '@/domain/siteNames';
import { useClientNames } from '@/hooks/sites';
import { useLocalization } from '@/locales/LocalizationContext';

import { type SiteFormProps, useFormatSiteError } from './siteForm';

const MAX_SUGGESTION_COUNT = 6;

export function ClientField({ form }: SiteFormProps): ReactElement {
  const { t } = useLocalization();
  const formatError = useFormatSiteError();
  const clientNames = useClientNames();
  const clientName = useWatch({ control: form.control, name: 'clientName' });
  const [isOpen, setIsOpen] = useState(false);
  // A complete name is a selection, not a query: the other clients stay one tap away.
  const suggestions = clientNames.includes(clientName)
    ? clientNames
    : selectClientSuggestions(clientNames, clientName);

  async function closeSheet(): Promise<void> {
    if (await form.trigger('clientName')) setIsOpen(false);
  }

  function selectClient(name: string): void {
    form.setValue('clientName', name, { shouldDirty: true });
    void closeSheet();
  }

  return (
    <>
      <ListRow
        icon="briefcase"
        title={t('sites.client.title')}
        value={clientName.trim() || t('sites.client.none')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        visible={isOpen}
        title={t('sites.client.title')}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <FormTextField
          control={form.control}
          name="clientName"
          label={t('sites.client.name')}
          hint={t('sites.client.hint')}
          formatError={formatError}
          autoFocus={clientNames.length === 0}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          clearButtonMode="while-editing"
          returnKeyType="done"
          onSubmitEditing={closeSheet}
        />
        {suggestions.length > 0 && (
          <ListGroup title={t('sites.client.suggestions')}>
            {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((name) => (
              <RadioRow
                key={name}
                icon="briefcase"
                title={name}
                selected={getClientKey(name) === getClientKey(clientName)}
                onSelect={() => selectClient(name)}
              />
            ))}
          </ListGroup>
        )}
      </Sheet>
    </>
  );
}
