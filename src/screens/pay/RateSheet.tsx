import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button, FormTextField, SegmentedControl, Sheet, Stack, Text } from '@/components';
import { formatMoneyInput, MAX_NUMBER_INPUT_LENGTH } from '@/domain/numberInput';
import { createRateFormSchema, type RateFormValues } from '@/domain/payForms';
import { RATE_SCOPES, type RateChange, type RateScope } from '@/domain/rates';
import { useConfirmDiscard } from '@/hooks/discardGuard';
import { useSettings } from '@/hooks/settings';
import { useLocalization } from '@/locales/LocalizationContext';
import { describeNumberInputError } from '@/locales/numberInputText';

export interface RateSheetProps {
  visible: boolean;
  title: string;
  owner: 'default' | 'site';
  storedRateCents: number | null;
  /** A change that the enclosing form has not stored yet. */
  draft?: RateChange | null;
  submitLabel: string;
  isSaving?: boolean;
  onSubmit: (change: RateChange) => void;
  onClose: () => void;
}

interface ScopeFieldProps {
  value: RateScope;
  onChange: (scope: RateScope) => void;
}

function ScopeField({ value, onChange }: ScopeFieldProps): ReactElement {
  const { t } = useLocalization();
  const label = t('pay.rateSheet.scope');
  const options = RATE_SCOPES.map((scope) => ({
    value: scope,
    label: t(`pay.rateSheet.scopes.${scope}`),
  }));
  return (
    <Stack gap="xs">
      <Text variant="caption" weight="medium" tone="secondary">
        {label}
      </Text>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
      <Text variant="caption" tone="secondary">
        {t(`pay.rateSheet.scopeHints.${value}`)}
      </Text>
    </Stack>
  );
}

/** Edits one hourly rate and, when entries are already paid at a rate, the scope of the change. */
export function RateSheet(props: RateSheetProps): ReactElement {
  const { owner, storedRateCents, draft, onSubmit, onClose } = props;
  const { t, formatMoney } = useLocalization();
  const { currency, defaultRateCents } = useSettings();
  const confirmDiscard = useConfirmDiscard();
  const {
    control,
    handleSubmit,
    reset,
    formState: { isDirty },
  } = useForm<RateFormValues, unknown, RateChange>({
    resolver: zodResolver(
      createRateFormSchema(currency, (error) => describeNumberInputError(error, t)),
    ),
    values: {
      rate: formatMoneyInput(draft ? draft.rateCents : storedRateCents, currency),
      scope: draft?.scope ?? 'fromToday',
    },
  });
  const submitForm = handleSubmit((change) => (isDirty ? onSubmit(change) : onClose()));
  const hasPreviousRate = (storedRateCents ?? defaultRateCents) !== null;
  const currencySymbol = formatMoney(0, currency).replace(/\s*0(?:[.,]0+)?\s*/, '');
  const hint =
    owner === 'site' && defaultRateCents !== null
      ? t('pay.rateSheet.hints.siteWithDefault', { rate: formatMoney(defaultRateCents, currency) })
      : t(`pay.rateSheet.hints.${owner}`);

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      visible={props.visible}
      title={props.title}
      onClose={requestClose}
      onClosed={() => reset()}
      footer={<Button label={props.submitLabel} loading={props.isSaving} onPress={submitForm} />}
    >
      <Stack gap="lg">
        <FormTextField
          autoFocus
          selectTextOnFocus
          control={control}
          name="rate"
          label={t('pay.rateSheet.rate')}
          hint={hint}
          prefix={currencySymbol}
          suffix={t('pay.rates.perHour')}
          inputMode="decimal"
          maxLength={MAX_NUMBER_INPUT_LENGTH}
        />
        {hasPreviousRate && (
          <Controller
            control={control}
            name="scope"
            render={({ field }) => <ScopeField value={field.value} onChange={field.onChange} />}
          />
        )}
      </Stack>
    </Sheet>
  );
}
