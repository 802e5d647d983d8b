import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  Calendar,
  ListGroup,
  RadioRow,
  SectionHeading,
  StackPage,
  Text,
  useToast,
} from '@/components';
import { MAX_CUSTOM_PERIOD_DAYS, PERIOD_TYPES, getPayPeriod } from '@/domain/payPeriod';
import {
  areRulesEqual,
  createPeriodDraft,
  getSelectableDates,
  selectPeriodDate,
  selectPeriodType,
} from '@/domain/payPeriodDraft';
import { useDiscardGuard } from '@/hooks/discardGuard';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { useToday } from '@/hooks/time';
import { useLocalization } from '@/locales/LocalizationContext';
import type { StackScreenProps } from '@/navigation/routes';

import { PeriodPreview } from './PeriodPreview';

export function PayPeriodSettingsScreen({
  navigation,
}: StackScreenProps<'PayPeriodSettings'>): ReactElement {
  const { t } = useLocalization();
  const { showToast } = useToast();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const today = useToday();
  const [draft, setDraft] = useState(() => createPeriodDraft(settings, today));
  const { rule, selectedDate, isChoosingEnd } = draft;
  const closeWithoutAsking = useDiscardGuard(!areRulesEqual(rule, settings));
  const hasCalendar = rule.periodType !== 'semimonthly';

  function getInstruction(): string {
    if (rule.periodType !== 'custom') return t('period.settings.chooseAnchor');
    return isChoosingEnd
      ? t('period.settings.chooseEnd', { max: MAX_CUSTOM_PERIOD_DAYS })
      : t('period.settings.chooseStart');
  }

  function finishSaving(): void {
    closeWithoutAsking();
    showToast({ message: t('period.settings.saved') });
  }

  return (
    <StackPage
      title={t('period.settings.title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('period.settings.save')}
          disabled={isChoosingEnd}
          loading={updateSettings.isPending}
          onPress={() => updateSettings.mutate(rule, { onSuccess: finishSaving })}
        />
      }
    >
      <ListGroup
        title={t('period.settings.type')}
        footnote={hasCalendar ? undefined : t('period.settings.semimonthlyHint')}
      >
        {PERIOD_TYPES.map((periodType) => (
          <RadioRow
            key={periodType}
            title={t(`period.types.${periodType}`)}
            trailing={
              <Text variant="caption" tone="secondary">
                {t(`period.settings.typeHints.${periodType}`)}
              </Text>
            }
            selected={periodType === rule.periodType}
            onSelect={() => setDraft(selectPeriodType(draft, periodType))}
          />
        ))}
      </ListGroup>
      {hasCalendar && (
        <View>
          <SectionHeading title={getInstruction()} />
          <Calendar
            {...getSelectableDates(draft)}
            today={today}
            selection={isChoosingEnd ? selectedDate : getPayPeriod(rule, selectedDate)}
            onSelectDate={(date) => setDraft(selectPeriodDate(draft, date))}
          />
        </View>
      )}
      <PeriodPreview rule={rule} />
    </StackPage>
  );
}
