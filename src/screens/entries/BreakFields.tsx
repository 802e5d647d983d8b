import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, IconButton, Row, SegmentedControl, Stack, Text } from '@/components';
import type { Timestamp, ZonedTime } from '@/domain/dates';
import type { Break } from '@/domain/entry';
import { changeBreakStart, getDraftInterval, resolveBreakTime } from '@/domain/entryBreaks';
import type { EntryDraft } from '@/domain/entryDraft';
import { setInstant } from '@/domain/timeEditing';
import { useTimeContext } from '@/hooks/entries';
import { useLocalization } from '@/locales/LocalizationContext';
import { spacing } from '@/theme';

import { DateTimeChip } from './DateTimeChip';

interface BreakFieldsProps {
  value: Break;
  /** The break's position in the list, from 1. */
  number: number;
  draft: EntryDraft;
  invalid: boolean;
  onChange: (value: Break) => void;
  onRemove: () => void;
}

export function BreakFields({
  value,
  number,
  draft,
  invalid,
  onChange,
  onRemove,
}: BreakFieldsProps): ReactElement {
  const { t } = useLocalization();
  const { now, getOffset } = useTimeContext();

  function resolveTime(time: ZonedTime): Timestamp {
    return resolveBreakTime(time, getDraftInterval(draft, now), getOffset);
  }

  return (
    <Stack gap="xs" style={styles.container}>
      <Row wrap style={styles.times}>
        <DateTimeChip
          mode="time"
          label={t('entries.breaks.start', { number })}
          value={setInstant(draft.start, value.start, getOffset)}
          invalid={invalid}
          onChange={(time) => onChange(changeBreakStart(value, resolveTime(time)))}
        />
        <Text aria-hidden tone="secondary">
          –
        </Text>
        {value.end === null ? (
          <Badge tone="warning" label={t('entries.breaks.inProgress')} />
        ) : (
          <DateTimeChip
            mode="time"
            label={t('entries.breaks.end', { number })}
            value={setInstant(draft.start, value.end, getOffset)}
            invalid={invalid}
            onChange={(time) => onChange({ ...value, end: resolveTime(time) })}
          />
        )}
      </Row>
      <Row>
        <View style={styles.payType}>
          <SegmentedControl
            label={t('entries.breaks.payType', { number })}
            options={[
              { value: 'unpaid', label: t('entries.breaks.unpaid') },
              { value: 'paid', label: t('entries.breaks.paid') },
            ]}
            value={value.unpaid ? 'unpaid' : 'paid'}
            onChange={(payType) => onChange({ ...value, unpaid: payType === 'unpaid' })}
          />
        </View>
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('entries.breaks.remove', { number })}
          onPress={onRemove}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  times: { rowGap: 0 },
  payType: { flex: 1 },
});
