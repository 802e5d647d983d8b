import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { ButtonAction, FormTextFieldProps } from '@/components';
import { getErrorMessage } from '@/locales/errorMessage';
import { useLocalization } from '@/locales/LocalizationContext';
import type { MessageKey } from '@/locales/translate';
import { isRetryableError } from '@/services/crew/callApi';

import type { ServiceMutation } from './localData';

interface SingleFieldFormOptions {
  /** Its error messages are message keys. */
  schema: z.ZodString;
  mutation: ServiceMutation<string>;
  submitLabel: string;
  initialValue?: string;
  onSuccess?: (value: string) => void;
}

export interface SingleFieldForm {
  fieldProps: Omit<FormTextFieldProps<{ value: string }, { value: string }>, 'label'>;
  /** Its label becomes Retry after a failure that a retry can fix. */
  submitAction: ButtonAction;
  isDirty: boolean;
  resetValue(value: string): void;
}

/** A form that sends one text value to the server, and shows a failure beside the field. */
export function useSingleFieldForm({
  schema,
  mutation,
  submitLabel,
  initialValue = '',
  onSuccess,
}: SingleFieldFormOptions): SingleFieldForm {
  const localization = useLocalization();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialValue },
  });

  function submitForm(): void {
    if (mutation.isPending) return;
    void handleSubmit(({ value }) =>
      mutation.mutate(value, { onSuccess: () => onSuccess?.(value) }),
    )();
  }

  return {
    fieldProps: {
      control,
      name: 'value',
      error: mutation.error ? getErrorMessage(mutation.error, localization) : undefined,
      formatError: (key) => localization.t(key as MessageKey),
      onChangeText: () => mutation.isError && mutation.reset(),
      onSubmitEditing: submitForm,
    },
    submitAction: {
      label: isRetryableError(mutation.error) ? localization.t('common.retry') : submitLabel,
      loading: mutation.isPending,
      onPress: submitForm,
    },
    isDirty: formState.isDirty,
    resetValue(value) {
      reset({ value });
      mutation.reset();
    },
  };
}
