import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button, ListGroup, StackPage, useToast } from '@/components';
import {
  createOvertimeFormSchema,
  type OvertimeFormValues,
  type OvertimeSettings,
  toOvertimeFormValues,
} from '@/domain/payForms';
import { useDiscardGuard } from '@/hooks/discardGuard';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { useLocalization } from '@/locales/LocalizationContext';
import { describeNumberInputError } from '@/locales/numberInputText';
import type { StackScreenProps } from '@/navigation/routes';

import { OvertimeExampleCard } from './OvertimeExampleCard';
import { NumberRow, ThresholdGroup, WorkweekRow } from './OvertimeFields';

export function OvertimeRulesScreen({
  navigation,
}: StackScreenProps<'OvertimeRules'>): ReactElement {
  const { t } = useLocalization();
  const { showToast } = useToast();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const schema = useMemo(
    () => createOvertimeFormSchema((error) => describeNumberInputError(error, t)),
    [t],
  );
  const { control, handleSubmit, subscribe, formState } = useForm<
    OvertimeFormValues,
    unknown,
    OvertimeSettings
  >({
    mode: 'onTouched',
    resolver: zodResolver(schema),
    defaultValues: toOvertimeFormValues(settings),
  });
  const closeScreen = useDiscardGuard(formState.isDirty);

  // The example keeps the last valid rules while a number is half typed.
  const [exampleRules, setExampleRules] = useState<OvertimeSettings>(settings);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values }) {
          const result = schema.safeParse(values);
          if (result.success) setExampleRules(result.data);
        },
      }),
    [subscribe, schema],
  );

  function saveRules(rules: OvertimeSettings): void {
    updateSettings.mutate(rules, {
      onSuccess() {
        closeScreen();
        showToast({ message: t('pay.overtime.saved') });
      },
    });
  }

  return (
    <StackPage
      title={t('pay.overtime.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('pay.overtime.save')}
          loading={updateSettings.isPending}
          onPress={handleSubmit(saveRules)}
        />
      }
    >
      <OvertimeExampleCard settings={{ ...settings, ...exampleRules }} />
      <ThresholdGroup control={control} name="dailyOtHours" />
      <ThresholdGroup control={control} name="weeklyOtHours" />
      <ListGroup footnote={t('pay.overtime.footnote')}>
        <NumberRow
          control={control}
          name="otMultiplier"
          label={t('pay.overtime.multiplier')}
          suffix={t('pay.overtime.multiplierUnit')}
        />
        <WorkweekRow control={control} />
      </ListGroup>
    </StackPage>
  );
}
