import type { ReactElement } from 'react';

import { IconButton, ListGroup, ListRow, ProBadge } from '@/components';
import type { Break } from '@/domain/entry';
import { getDraftInterval, suggestBreakInterval } from '@/domain/entryBreaks';
import type { EntryDraft } from '@/domain/entryDraft';
import type { EntryViolation } from '@/domain/entryValidation';
import { useCreateId, useTimeContext } from '@/hooks/entries';
import { useProGate } from '@/hooks/pro';
import { describeBreaks } from '@/locales/breakText';
import { useLocalization } from '@/locales/LocalizationContext';

import { BreakFields } from './BreakFields';

interface BreaksSectionProps {
  draft: EntryDraft;
  violation: EntryViolation | undefined;
  onChange: (breaks: Break[]) => void;
}

/** Without Pro it shows only the deducted total, which explains the worked time. */
export function BreaksSection({ draft, violation, onChange }: BreaksSectionProps): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const { isPro, runWithPro } = useProGate();
  const { now } = useTimeContext();
  const createId = useCreateId();
  const { breaks } = draft;
  const suggestedInterval = suggestBreakInterval(getDraftInterval(draft, now), breaks);
  const invalidBreakId = violation && 'breakId' in violation ? violation.breakId : null;
  const headerProps = {
    icon: 'cafe',
    tone: 'warning',
    title: t('entries.breaks.title'),
    subtitle: breaks.length > 0 ? describeBreaks(breaks, now, localization) : undefined,
  } as const;

  function addBreak(): void {
    if (suggestedInterval)
      onChange([...breaks, { id: createId(), ...suggestedInterval, unpaid: true }]);
  }

  if (!isPro) {
    return (
      <ListGroup>
        <ListRow {...headerProps} trailing={<ProBadge />} onPress={() => runWithPro(addBreak)} />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <ListRow
        {...headerProps}
        trailing={
          <IconButton
            icon="add"
            label={t('entries.breaks.add')}
            disabled={!suggestedInterval}
            onPress={addBreak}
          />
        }
      />
      {breaks.map((item, index) => (
        <BreakFields
          key={item.id}
          value={item}
          number={index + 1}
          draft={draft}
          invalid={item.id === invalidBreakId}
          onChange={(changed) =>
            onChange(breaks.map((other) => (other === item ? changed : other)))
          }
          onRemove={() => onChange(breaks.filter((other) => other !== item))}
        />
      ))}
    </ListGroup>
  );
}
