import type { Locator, Page } from '@playwright/test';

import { MINUTE_MS } from '@/domain/dates';
import type { Language } from '@/domain/locale';
import type { PermissionStatus } from '@/domain/permissions';
import type { Coordinates } from '@/domain/site';
import type { Messages } from '@/locales/en';
import { createTranslate, type Translate } from '@/locales/translate';
import type { SeedData } from '@dev/browser/previewControls';
import { GRANTED_PERMISSIONS } from '@dev/fakes/permissions';
import { parseTime } from '@test/builders';

import { SERVER_URL } from './environment';

export interface OpenOptions extends SeedData {
  /** In the format of `parseTime`. The clock is frozen until the test sets it. */
  time?: string;
  /** Overrides of GRANTED_PERMISSIONS. */
  permissions?: Partial<PermissionStatus>;
  hasSampleData?: boolean;
}

/** Drives the browser preview: the app through its controls, the phone through `previewControls`. */
export class PreviewApp {
  /** Translates into the browser's language, so that a scene also runs in Spanish. */
  readonly t: Translate;

  constructor(
    readonly page: Page,
    language: Language = 'en',
  ) {
    this.t = createTranslate(language);
  }

  async open({ time = '2027-01-08 6:40', permissions, hasSampleData, ...data }: OpenOptions = {}) {
    const deviceState = {
      'device.clockPausedAt': parseTime(time),
      'device.permissions': { ...GRANTED_PERMISSIONS, ...permissions },
      'device.serverUrl': SERVER_URL,
    };
    await this.page.addInitScript((state) => {
      if (window !== window.top || localStorage.length > 0) return;
      for (const [key, value] of Object.entries(state)) {
        localStorage.setItem(key, JSON.stringify(value));
      }
    }, deviceState);
    await this.loadPage();
    if (hasSampleData) await this.page.evaluate(() => window.previewControls.loadSampleData());
    await this.seedData(data);
  }

  /** Restarts the app on the same data. */
  async reload() {
    await this.page.evaluate(() => window.previewControls.waitUntilIdle());
    await this.loadPage();
  }

  private async loadPage() {
    await this.page.goto('/');
    await this.getButton('Open dev panel').waitFor({ timeout: 60_000 });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Matches visible text only: inactive tabs and covered screens stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  getNotification(): Locator {
    return this.page.getByRole('group', { name: 'Notification' });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async openTab(tab: keyof Messages['common']['tabs']) {
    await this.page.getByRole('tab', { name: this.t(`common.tabs.${tab}`) }).click();
  }

  /** Confirms the open picker. `date` is `YYYY-MM-DD` and `time` is `HH:MM`. */
  async pickDateTime({ date, time }: { date?: string; time?: string }) {
    if (date) await this.page.locator('input[type=date]').fill(date);
    if (time) await this.page.locator('input[type=time]').fill(time.padStart(5, '0'));
    await this.page.getByTestId('picker-done').click();
  }

  seedData(data: SeedData) {
    return this.page.evaluate((value) => window.previewControls.seedData(value), data);
  }

  setTime(time: string) {
    return this.page.evaluate((at) => window.previewControls.setTime(at), parseTime(time));
  }

  advanceMinutes(minutes: number) {
    return this.page.evaluate((ms) => window.previewControls.advanceClock(ms), minutes * MINUTE_MS);
  }

  moveTo(position: Coordinates) {
    return this.page.evaluate((value) => window.previewControls.moveTo(value), position);
  }

  leaveSites() {
    return this.page.evaluate(() => window.previewControls.leaveSites());
  }

  setPermissions(changes: Partial<PermissionStatus>) {
    return this.page.evaluate((value) => window.previewControls.setPermissions(value), changes);
  }

  setOnline(isOnline: boolean) {
    return this.page.evaluate(
      (value) => window.previewControls.device.network.online.set(value),
      isOnline,
    );
  }

  setDiskFull(isFull: boolean) {
    return this.page.evaluate((value) => window.previewControls.setDiskFull(value), isFull);
  }

  listEntries() {
    return this.page.evaluate(() => window.previewControls.listEntries());
  }

  /** Waits for the share sheet and returns the shared item. */
  async readSharedItem() {
    await this.getText('Share sheet').waitFor();
    return this.page.evaluate(() => window.previewControls.device.sharing.lastItem.get());
  }
}
