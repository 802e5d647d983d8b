import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button, FormTextField, Sheet } from '@/components';
import { siteNameFormSchema } from '@/domain/siteForm';
import { useReadCurrentPosition } from '@/hooks/permissions';
import { type SaveSiteResult, useCreateDefaultSite } from '@/hooks/sites';
import { useLocalization } from '@/locales/LocalizationContext';

import { useFormatSiteError } from './siteForm';
import { ReadingError } from '../permissions/ReadingError';

interface NewSiteSheetProps {
  visible: boolean;
  onCreated: (result: SaveSiteResult) => void;
  /** Also called after `onCreated`. */
  onClose: () => void;
}

/** Creates a site at the phone's position. A typed name is kept when the sheet closes unsaved. */
export function NewSiteSheet({ visible, onCreated, onClose }: NewSiteSheetProps): ReactElement {
  const { t } = useLocalization();
  const formatError = useFormatSiteError();
  const readPosition = useReadCurrentPosition();
  const createSite = useCreateDefaultSite();
  const form = useForm({ resolver: zodResolver(siteNameFormSchema), defaultValues: { name: '' } });
  const isPending = readPosition.isPending || createSite.isPending;

  // Resetting a mutation drops its callbacks, so a position that arrives late creates no site.
  function closeSheet(): void {
    readPosition.reset();
    createSite.reset();
    onClose();
  }

  function finishCreation(result: SaveSiteResult): void {
    form.reset();
    onCreated(result);
    closeSheet();
  }

  const submitForm = form.handleSubmit(({ name }) => {
    if (isPending) return;
    readPosition.mutate(undefined, {
      onSuccess: (pin) => createSite.mutate({ name, pin }, { onSuccess: finishCreation }),
    });
  });

  return (
    <Sheet
      visible={visible}
      title={t('sites.picker.create')}
      onClose={closeSheet}
      footer={<Button label={t('sites.editor.save')} loading={isPending} onPress={submitForm} />}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="name"
        label={t('sites.editor.name')}
        placeholder={t('sites.editor.namePlaceholder')}
        hint={t('sites.picker.createHint')}
        formatError={formatError}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <ReadingError error={readPosition.error ?? createSite.error} />
    </Sheet>
  );
}
