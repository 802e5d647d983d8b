import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  Button,
  Card,
  Columns,
  FieldError,
  FormTextField,
  StackPage,
  useToast,
} from '@/components';
import {
  type Branding,
  brandingFormSchema,
  type BrandingFormValues,
  toBrandingFormValues,
} from '@/domain/documents/branding';
import { MAX_BUSINESS_CONTACT_LENGTH, MAX_BUSINESS_NAME_LENGTH } from '@/domain/settings';
import { useDiscardGuard } from '@/hooks/discardGuard';
import { usePickLogo } from '@/hooks/documents';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { getErrorMessage } from '@/locales/errorMessage';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

import { LetterheadPreview } from './LetterheadPreview';

export function BrandingScreen({ navigation }: StackScreenProps<'Branding'>): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { showToast } = useToast();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const pickLogo = usePickLogo();
  const { control, handleSubmit, setValue, formState } = useForm<
    BrandingFormValues,
    unknown,
    Branding
  >({
    resolver: zodResolver(brandingFormSchema),
    defaultValues: toBrandingFormValues(settings),
  });
  const values = useWatch({ control });
  const closeScreen = useDiscardGuard(formState.isDirty);

  function setLogo(logoUri: string | null): void {
    setValue('logoUri', logoUri, { shouldDirty: true });
  }

  function saveBranding(branding: Branding): void {
    updateSettings.mutate(branding, {
      onSuccess() {
        closeScreen();
        showToast({ message: t('branding.saved') });
      },
    });
  }

  return (
    <StackPage
      title={t('settings.branding')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('common.save')}
          loading={updateSettings.isPending}
          onPress={handleSubmit(saveBranding)}
        />
      }
    >
      <LetterheadPreview {...values} />
      <Columns minColumnWidth={120}>
        <Button
          variant="tinted"
          icon={values.logoUri ? undefined : 'image-outline'}
          label={t(values.logoUri ? 'branding.changeLogo' : 'branding.addLogo')}
          loading={pickLogo.isPending}
          onPress={() =>
            pickLogo.mutate(undefined, { onSuccess: (logoUri) => logoUri && setLogo(logoUri) })
          }
        />
        {values.logoUri && (
          <Button
            variant="tinted"
            tone="danger"
            label={t('branding.removeLogo')}
            onPress={() => setLogo(null)}
          />
        )}
      </Columns>
      {pickLogo.error && <FieldError message={getErrorMessage(pickLogo.error, localization)} />}
      <Card gap="lg">
        <FormTextField
          control={control}
          name="businessName"
          label={t('branding.name')}
          hint={t('branding.nameHint')}
          maxLength={MAX_BUSINESS_NAME_LENGTH}
          autoCapitalize="words"
          textContentType="organizationName"
          returnKeyType="done"
        />
        <FormTextField
          multiline
          control={control}
          name="businessContact"
          label={t('branding.contact')}
          hint={t('branding.contactHint')}
          maxLength={MAX_BUSINESS_CONTACT_LENGTH}
          autoCorrect={false}
        />
      </Card>
    </StackPage>
  );
}
