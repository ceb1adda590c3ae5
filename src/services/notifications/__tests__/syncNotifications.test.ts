import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { createFakeDevice } from '../../../../test/fakes/fakeDevice';
import { createFakeSeasonNotifier } from '../../../../test/fakes/fakeSeasonNotifier';
import { createMemoryKeyValueStore } from '../../../../test/fakes/memoryKeyValueStore';
import { REFERENCE_CONTENT } from '../../../data/referenceContent';
import { createI18n } from '../../../i18n';
import { formatIsoDate } from '../../common/isoDate';
import { readStoredValue, updateStoredValue } from '../../storage/storedValue';
import { STORED_NOTIFICATION_PREF, STORED_SCHEDULE_STATE } from '../notificationPref';
import { syncNotifications } from '../syncNotifications';

const EVENT_DAYS =
  '01-15 01-31 02-28 03-15 03-31 05-01 07-01 08-01 08-16 09-01 10-01 10-30 10-31 11-01 11-15 11-30 12-15 12-31';
const EXPECTED_TIMES = EVENT_DAYS.split(' ').map(monthDay => `2027-${monthDay} 08:00`);

async function createPhone(
  now,
  {
    speciesIds = REFERENCE_CONTENT.species.map(species => species.id),
    referenceContent = REFERENCE_CONTENT,
    language = 'en',
  } = {},
) {
  const device = createFakeDevice({ now, permissions: { notifications: 'granted' } }, jest.fn());
  const seasonNotifier = createFakeSeasonNotifier(device.services);
  const keyValueStore = createMemoryKeyValueStore();
  const { t } = createI18n(language);
  const updatePref = changes =>
    updateStoredValue(keyValueStore, STORED_NOTIFICATION_PREF, pref => ({ ...pref, ...changes }));
  async function openApp(time) {
    device.updateState({ now: time });
    await syncNotifications(
      { ...device.services, seasonNotifier, keyValueStore, referenceContent },
      language,
      t,
    );
  }
  await updatePref({ enabled: true, speciesIds });
  await openApp(now);
  return {
    ...seasonNotifier,
    device,
    keyValueStore,
    openApp,
    updatePref,
    readPref: () => readStoredValue(keyValueStore, STORED_NOTIFICATION_PREF),
    getDeliveryTimes: () =>
      seasonNotifier
        .getDeliveredNotifications()
        .map(({ time }) => format(time, 'yyyy-MM-dd HH:mm')),
  };
}

test('a year without opening the app gives one notification per event date at 08:00', async () => {
  const phone = await createPhone('2027-01-01T07:00');
  expect(phone.getPendingNotifications()).toHaveLength(2 * EXPECTED_TIMES.length);
  phone.device.updateState({ now: '2028-01-01T07:00' });
  expect(phone.getDeliveryTimes()).toEqual(EXPECTED_TIMES);
});

test('a year of opening the app at 07:59 and 08:01 gives the same notifications', async () => {
  const phone = await createPhone('2027-01-01T07:00');
  for (const day of eachDayOfInterval({
    start: new Date(2027, 0, 1),
    end: new Date(2027, 11, 31),
  })) {
    await phone.openApp(`${formatIsoDate(day)}T07:59`);
    await phone.openApp(`${formatIsoDate(day)}T08:01`);
  }
  expect(phone.getDeliveryTimes()).toEqual(EXPECTED_TIMES);
  expect((await phone.readPref()).lastSentDate).toBe('2027-12-31');
});

test('turning the clock back after a notification does not repeat it', async () => {
  const phone = await createPhone('2027-01-15T07:00');
  for (const time of ['08:30', '06:30', '09:00']) {
    await phone.openApp(`2027-01-15T${time}`);
  }
  expect(phone.getDeliveryTimes()).toEqual(['2027-01-15 08:00']);
});

test('a clock that was a year ahead does not suppress later notifications', async () => {
  const phone = await createPhone('2027-01-10T12:00');
  await phone.openApp('2028-01-10T12:00');
  await phone.openApp('2027-01-10T12:05');
  expect(phone.getPendingNotifications()[0].id).toBe('seasons-2027-01-15');
});

test('schedules at most 48 triggers and joins the changes of one day', async () => {
  const seasons = Array.from({ length: 30 }, (_item, index) => ({
    id: `season-${index}`,
    speciesId: index % 2 ? 'badger' : 'red-fox',
    subgroup: null,
    note: null,
    startMonthDay: `03-${String(index + 1).padStart(2, '0')}`,
    endMonthDay: `03-${String(index + 2).padStart(2, '0')}`,
  }));
  const phone = await createPhone('2027-01-01T12:00', {
    referenceContent: { ...REFERENCE_CONTENT, seasons },
  });
  expect(phone.getPendingNotifications()).toHaveLength(48);
  expect(phone.getPendingNotifications()[1].body).toBe(
    'Season opens: Badger\nSeason ends, last day: Red fox',
  );
});

test('names subgroups in the selected language and ignores all-year seasons', async () => {
  const phone = await createPhone('2027-01-01T07:00', {
    speciesIds: ['wild-boar', 'nutria', 'grey-partridge'],
    language: 'sl',
  });
  expect(
    phone
      .getPendingNotifications()
      .slice(0, 3)
      .map(({ title, body }) => [title, body]),
  ).toEqual([
    ['Lovne dobe, 31. 1.', 'Zadnji dan lovne dobe: Divji prašič (svinja)'],
    ['Lovne dobe, 1. 7.', 'Začetek lovne dobe: Divji prašič (svinja)'],
    ['Lovne dobe, 1. 9.', 'Začetek lovne dobe: Poljska jerebica (samo gojena)'],
  ]);
});

test('switching off cancels every trigger', async () => {
  const phone = await createPhone('2027-01-10T12:00');
  await phone.updatePref({ enabled: false });
  await phone.openApp('2027-01-10T12:01');
  expect(phone.getPendingNotifications()).toEqual([]);
});

test('a revoked permission switches the preference off and stays flagged', async () => {
  const phone = await createPhone('2027-01-10T12:00');
  phone.device.updateState({ permissions: { notifications: 'blocked' } });
  await phone.openApp('2027-01-10T12:01');
  await phone.openApp('2027-01-10T12:02');
  expect((await phone.readPref()).enabled).toBe(false);
  expect(await readStoredValue(phone.keyValueStore, STORED_SCHEDULE_STATE)).toEqual({
    triggers: [],
    isPermissionMissing: true,
  });
});
