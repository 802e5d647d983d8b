import { pickChipValue } from './entryEditor';
import { expect, test } from './fixtures';
import { draftWorkweek, openPlannedShift, openSchedule, WEDNESDAY_SHIFT } from './schedule';

test('a planned week shows on Today and raises a reminder', async ({ app }) => {
  await openSchedule(app);
  await draftWorkweek(app);
  await app.pressButton('Save 5 shifts');
  await expect(app.getButton(/^Cedar Deck, .*Reminder 30 min before$/)).toHaveCount(5);
  await expect(app.getButton('Friday, January 15, Cedar Deck')).toBeVisible();

  await app.pressButton('Back');
  await expect(app.getText(/^Next: Mon 7:00\sAM$/)).toBeVisible();

  await app.setTime('2027-01-11 6:30');
  await expect(app.getNotification()).toContainText(/Cedar Deck at 7:00\sAM/);
});

test('an overlapping copy is named and can be skipped', async ({ app }) => {
  await openSchedule(app, { plannedShifts: [WEDNESDAY_SHIFT] });
  await draftWorkweek(app);
  await expect(app.getText(/^Harbor Lofts\sWed, Jan 13, 7:00\sAM\s– 3:30\sPM$/)).toBeVisible();
  await expect(app.getButton('Save 5 shifts')).toBeDisabled();

  await app.pressButton('Skip Wednesday, Jan 13');
  await app.pressButton('Save 4 shifts');

  await expect(app.getText('4 shifts saved')).toBeVisible();
});

test('Undo restores a deleted shift', async ({ app }) => {
  await openSchedule(app, { plannedShifts: [WEDNESDAY_SHIFT] });
  await openPlannedShift(app, 'Harbor Lofts');
  await app.pressButton('Delete shift');
  await expect(app.getButton('Wednesday, January 13')).toBeVisible();

  await app.pressButton('Undo');

  await expect(app.getButton('Wednesday, January 13, Harbor Lofts')).toBeVisible();
});

test('a failed save keeps the edit and closing asks first', async ({ app }) => {
  await openSchedule(app, { plannedShifts: [WEDNESDAY_SHIFT] });
  await openPlannedShift(app, 'Harbor Lofts');
  await pickChipValue(app, 'Start', { time: '8:15' });
  await app.setDiskFull(true);

  await app.pressButton('Save shift');

  await expect(app.getText(app.t('errors.storageWriteFailed'))).toBeVisible();
  await expect(app.getButton(/^Start, 8:15\sAM$/)).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getText('Discard your changes?')).toBeVisible();
});

test('the banner requests the notification permission', async ({ app }) => {
  const permissions = { notifications: 'requestable' } as const;
  await openSchedule(app, { permissions, plannedShifts: [WEDNESDAY_SHIFT] });

  await app.pressButton('Allow notifications');
  await app.pressButton('Allow');

  await expect(app.getText('Shift reminders are off')).toBeHidden();
});
