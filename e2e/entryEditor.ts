import type { PreviewApp } from './previewApp';

export async function openNewEntry(app: PreviewApp) {
  await app.openTab('entries');
  await app.pressButton(app.t('entries.list.add'));
}

/** Opens the latest entry whose row contains `text`. */
export async function openEntry(app: PreviewApp, text: string) {
  await app.openTab('entries');
  await app.page.getByRole('button', { name: text }).first().click();
}

/** Presses the date or time chip named `label` and answers its picker. */
export async function pickChipValue(
  app: PreviewApp,
  label: string,
  value: { date?: string; time?: string },
) {
  await app.pressButton(new RegExp(`^${label},`));
  await app.pickDateTime(value);
}

export function setEntryTime(app: PreviewApp, field: 'start' | 'end', time: string) {
  const label = app.t(`entries.editor.${field}`);
  return pickChipValue(app, app.t('entries.dateTimeField.time', { label }), { time });
}

export function setEntryDate(app: PreviewApp, field: 'start' | 'end', date: string) {
  const label = app.t(`entries.editor.${field}`);
  return pickChipValue(app, app.t('entries.dateTimeField.date', { label }), { date });
}

/** Deletes every entry without using the screens, as an Undo or a restore would. */
export function deleteStoredEntries(app: PreviewApp, { emitsChange = true } = {}) {
  return app.page.evaluate(async (shouldEmit) => {
    const { db, changes } = await window.previewControls.loadContext();
    db.run('delete from entries');
    if (shouldEmit) changes.emit();
  }, emitsChange);
}
