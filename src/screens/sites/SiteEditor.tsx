import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import {
  Button,
  Card,
  FieldError,
  FormTextField,
  IconButton,
  ListGroup,
  playHaptic,
  StackPage,
  SwitchRow,
  useConfirm,
  useToast,
} from '@/components';
import { siteFormSchema, type SiteFormValues } from '@/domain/siteForm';
import { useDiscardGuard } from '@/hooks/discardGuard';
import { type SaveSiteResult, useDeleteSite, useSaveSite } from '@/hooks/sites';
import { getErrorMessage } from '@/locales/errorMessage';
import { useLocalization } from '@/locales/LocalizationContext';

import { ClientField } from './ClientField';
import { ColorField } from './ColorField';
import { LocationCard } from './LocationCard';
import { useFormatSiteError } from './siteForm';
import { WifiField } from './WifiField';
import { SiteRateField } from '../pay/SiteRateField';

interface SiteEditorProps {
  /** Null for a new site. */
  siteId: string | null;
  defaultValues: SiteFormValues;
}

export function SiteEditor({ siteId, defaultValues }: SiteEditorProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showToast } = useToast();
  const formatError = useFormatSiteError();
  const saveSite = useSaveSite();
  const deleteSite = useDeleteSite();
  const form = useForm({ resolver: zodResolver(siteFormSchema), defaultValues });
  const { isDirty, errors } = form.formState;
  const closeEditor = useDiscardGuard(isDirty);
  const isNew = siteId === null;

  function finishSave({ site, needsExplainer }: SaveSiteResult): void {
    void playHaptic('success');
    closeEditor();
    if (needsExplainer) navigation.navigate('PermissionExplainer');
    else showToast({ message: t('sites.editor.saved', { name: site.name }) });
  }

  async function confirmDeletion(storedSiteId: string): Promise<void> {
    const { name } = defaultValues;
    const isConfirmed = await confirm({
      title: t('sites.editor.deleteTitle', { name }),
      message: t('sites.editor.deleteBody'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteSite.mutate(storedSiteId, {
      onSuccess() {
        closeEditor();
        showToast({ message: t('sites.editor.deleted', { name }) });
      },
    });
  }

  const submitForm = form.handleSubmit(
    (input) => saveSite.mutate({ ...input, siteId }, { onSuccess: finishSave }),
    () => playHaptic('error'),
  );
  // A missing pin has no text field to scroll to, so its error is pinned above the button.
  const footer = (
    <>
      {errors.pin?.message === 'pinMissing' && <FieldError message={formatError('pinMissing')} />}
      {saveSite.error && <FieldError message={getErrorMessage(saveSite.error, localization)} />}
      <Button
        label={t('sites.editor.save')}
        loading={saveSite.isPending || saveSite.isSuccess}
        onPress={submitForm}
      />
    </>
  );

  return (
    <StackPage
      title={t(isNew ? 'sites.editor.newTitle' : 'sites.editor.editTitle')}
      onClose={navigation.goBack}
      footer={footer}
      action={
        !isNew && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('sites.editor.delete')}
            onPress={() => confirmDeletion(siteId)}
          />
        )
      }
    >
      <Card gap="xs">
        <FormTextField
          control={form.control}
          name="name"
          label={t('sites.editor.name')}
          placeholder={t('sites.editor.namePlaceholder')}
          formatError={formatError}
          autoFocus={isNew}
          autoCapitalize="words"
          autoComplete="off"
          returnKeyType="done"
        />
        <ColorField form={form} />
      </Card>
      <LocationCard form={form} />
      <ListGroup>
        <Controller
          control={form.control}
          name="detectEnabled"
          render={({ field }) => (
            <SwitchRow
              icon="notifications"
              tone="success"
              title={t('sites.editor.detect')}
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
        <WifiField form={form} />
        <ClientField form={form} />
        <Controller
          control={form.control}
          name="rateChange"
          render={({ field }) => (
            <SiteRateField siteId={siteId} value={field.value} onChange={field.onChange} />
          )}
        />
      </ListGroup>
    </StackPage>
  );
}
