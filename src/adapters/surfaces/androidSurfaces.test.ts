import { correctStart, endShift, startShift, switchSite } from '@/services/shifts/clockActions';
import { darkColors, lightColors } from '@/theme';
import { parseTime } from '@test/builders';
import { ANDROID_WIDGET_INFO } from '@test/nativeModules/surfaces';
import { createTestPhone, findNotification, system, type TestPhone } from '@test/testPhone';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone('android');
  const site = await phone.addSite();
  phone.setTime('7:02');
  startShift(phone.context, { siteId: site.id });
  await phone.waitUntilIdle();
});

afterEach(() => expect(phone.loggedErrors).toEqual([]));

async function switchToHarborLofts(time: string) {
  const site = await phone.addSite({ name: 'Harbor Lofts' });
  phone.setTime(time);
  switchSite(phone.context, { siteId: site.id });
  await phone.waitUntilIdle();
}

describe('the ongoing notification', () => {
  function getContent() {
    return findNotification('Maple Remodel')?.content;
  }

  test('shows the site and the start, without a sound', () => {
    expect(getContent()).toMatchObject({
      body: expect.stringMatching(/^On the clock · Started 7:02\sAM$/),
      sticky: true,
      autoDismiss: false,
      sound: false,
    });
  });

  test('is replaced on a switch', async () => {
    await switchToHarborLofts('9:00');

    expect([...system.presentedNotifications.values()]).toMatchObject([
      { content: { title: 'Harbor Lofts' } },
    ]);
  });

  test('shows a corrected start', async () => {
    correctStart(phone.context, { start: parseTime('6:30') });
    await phone.waitUntilIdle();

    expect(getContent()?.body).toMatch(/Started 6:30\sAM$/);
  });

  test('shows a break', async () => {
    phone.setTime('12:00');
    await phone.startBreak();

    expect(getContent()?.body).toMatch(/^On break · Break since 12:00\sPM$/);
  });

  test.each(['active', 'background', 'killed'] as const)(
    'Clock Out ends the shift when the app is %s',
    async (state) => {
      await phone.setAppState(state);
      phone.setTime('15:30');

      await phone.tapNotification('Maple Remodel', 'Clock Out');

      expect(phone.listEntries()).toMatchObject([{ end: parseTime('15:30') }]);
      expect(system.presentedNotifications.size).toBe(0);
    },
  );

  test('Clock Out works after an earlier tap was refused', async () => {
    await phone.setAppState('background');
    await phone.tapNotification('Maple Remodel', 'Clock Out');
    phone.setTime('8:00');

    await phone.tapNotification('Maple Remodel', 'Clock Out');

    expect(phone.listEntries()).toMatchObject([{ end: parseTime('8:00') }]);
  });

  test('Clock Out of an earlier entry does not end the running one', async () => {
    const earlierNotification = findNotification('Maple Remodel')!;
    await switchToHarborLofts('9:00');
    system.presentedNotifications.set(earlierNotification.identifier, earlierNotification);
    phone.setTime('10:00');

    await phone.tapNotification('Maple Remodel', 'Clock Out');

    expect(phone.listEntries().at(-1)?.end).toBeNull();
  });

  test('is reposted in the foreground after a dismissal', async () => {
    await phone.setAppState('background');
    system.presentedNotifications.clear();

    await phone.setAppState('active');

    expect(getContent()).toBeDefined();
  });
});

describe('the widget', () => {
  function listWidgetTexts() {
    const matches = JSON.stringify(system.androidWidgetTrees?.light).matchAll(/"text":"(.*?)"/g);
    return [...matches].map(([, text]) => text!.replace(/\s/g, ' '));
  }

  async function runPeriodicUpdate(time: string) {
    await phone.setAppState('killed');
    phone.setTime(time);
    const data = { ...ANDROID_WIDGET_INFO, widgetAction: 'WIDGET_UPDATE' };
    await phone.runHeadlessTask('RNWidgetBackgroundTask', data);
  }

  test('shows the render time of a running total', async () => {
    await runPeriodicUpdate('10:26');

    expect(listWidgetTexts()).toEqual([
      'Mon, Jan 4',
      '3:24',
      'as of 10:26 AM',
      'On the clock',
      'Maple Remodel',
    ]);
  });

  test('keeps the total and shows the new site on a switch', async () => {
    await switchToHarborLofts('9:02');

    expect(listWidgetTexts()).toEqual(expect.arrayContaining(['2:00', 'Harbor Lofts']));
  });

  test('counts from a corrected start', async () => {
    correctStart(phone.context, { start: parseTime('6:30') });
    await phone.waitUntilIdle();

    expect(listWidgetTexts()).toContain('0:32');
  });

  test('shows a break', async () => {
    phone.setTime('12:00');
    await phone.startBreak();

    expect(listWidgetTexts()).toEqual(expect.arrayContaining(['4:58', 'On break']));
  });

  test('shows the final total after a clock-out in the background', async () => {
    await phone.setAppState('killed');
    phone.setTime('15:17');
    await phone.tapNotification('Maple Remodel', 'Clock Out');

    expect(listWidgetTexts()).toEqual(['Mon, Jan 4', '8:15', '8.25 hours', 'Off the clock']);
  });

  test('starts at zero on the first update after midnight', async () => {
    phone.setTime('15:17');
    endShift(phone.context);
    await runPeriodicUpdate('2027-01-05 0:10');

    expect(listWidgetTexts()).toEqual(['Tue, Jan 5', '0:00', '0.00 hours', 'Off the clock']);
  });

  test('is drawn in both themes', () => {
    expect(JSON.stringify(system.androidWidgetTrees?.light)).toContain(lightColors.text);
    expect(JSON.stringify(system.androidWidgetTrees?.dark)).toContain(darkColors.text);
  });

  test('opens Today', () => {
    expect(system.androidWidgetTrees?.light).toMatchObject({
      props: { clickAction: 'OPEN_URI', clickActionData: { uri: 'jobsitetimesheet://today' } },
    });
  });
});
