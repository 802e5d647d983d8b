import { type ReactElement, useState } from 'react';

import { Button, ListGroup, ListRow } from '@/components';
import { toLocalDate } from '@/domain/dates';
import type { EntryStatus } from '@/domain/entry';
import type { EntryDraft } from '@/domain/entryDraft';
import { listInvalidFields } from '@/domain/entryFixes';
import { addDraftEnd, changeEndTime, changeStartDate } from '@/domain/entryTimeEdits';
import type { EntryViolation } from '@/domain/entryValidation';
import type { Site } from '@/domain/site';
import { setInstant } from '@/domain/timeEditing';
import { useTimeContext } from '@/hooks/entries';
import { useLocalization } from '@/locales/LocalizationContext';

import { DateTimeField } from './DateTimeField';
import { EntryStatusBadge } from './EntryStatusBadge';
import { SiteLabel } from './SiteLabel';
import { SitePickerSheet } from '../sites/SitePickerSheet';

interface EntryFieldsProps {
  draft: EntryDraft;
  site: Site | null;
  /** Undefined hides the row. */
  status: EntryStatus | undefined;
  violation: EntryViolation | undefined;
  onChange: (draft: EntryDraft) => void;
}

/** The card with an entry's site, start, end and status. */
export function EntryFields({
  draft,
  site,
  status,
  violation,
  onChange,
}: EntryFieldsProps): ReactElement {
  const { t } = useLocalization();
  const timeContext = useTimeContext();
  const [isSitePickerOpen, setIsSitePickerOpen] = useState(false);
  const { now, getOffset } = timeContext;
  const invalidFields = violation ? listInvalidFields(draft, violation) : [];
  // Today in the entry's time zone, which can be a day ahead of the phone's.
  const maximumDate = toLocalDate(setInstant(draft.start, now, getOffset));

  function getFootnote(): string | undefined {
    const { at, offsetMinutes } = draft.start;
    if (getOffset(at) !== offsetMinutes) return t('entries.editor.otherTimeZone');
    const hasOffsetChanged = draft.end !== null && draft.end.offsetMinutes !== offsetMinutes;
    return hasOffsetChanged ? t('entries.editor.offsetChanged') : undefined;
  }

  return (
    <>
      <ListGroup footnote={getFootnote()}>
        <ListRow
          title={t('entries.editor.site')}
          trailing={<SiteLabel site={site} />}
          onPress={() => setIsSitePickerOpen(true)}
        />
        <DateTimeField
          label={t('entries.editor.start')}
          value={draft.start}
          maximumDate={maximumDate}
          invalid={invalidFields.includes('start')}
          onChange={(start, part) =>
            onChange(
              part === 'date' ? changeStartDate(draft, start, timeContext) : { ...draft, start },
            )
          }
        />
        {draft.end ? (
          <DateTimeField
            label={t('entries.editor.end')}
            value={draft.end}
            maximumDate={maximumDate}
            invalid={invalidFields.includes('end')}
            onChange={(end, part) =>
              onChange(part === 'time' ? changeEndTime(draft, end, timeContext) : { ...draft, end })
            }
          />
        ) : (
          <ListRow
            title={t('entries.editor.end')}
            trailing={
              <Button
                variant="tinted"
                size="small"
                label={t('entries.editor.setEnd')}
                onPress={() => onChange(addDraftEnd(draft, timeContext))}
              />
            }
          />
        )}
        {status && (
          <ListRow
            title={t('entries.editor.status')}
            subtitle={status === 'unconfirmed' ? t('entries.editor.unconfirmedHint') : undefined}
            trailing={<EntryStatusBadge status={status} />}
          />
        )}
      </ListGroup>
      <SitePickerSheet
        visible={isSitePickerOpen}
        nullOption="noSite"
        canCreate={false}
        selectedSiteId={draft.siteId}
        onSelect={(selectedSite) => onChange({ ...draft, siteId: selectedSite?.id ?? null })}
        onClose={() => setIsSitePickerOpen(false)}
      />
    </>
  );
}
