import fc from 'fast-check';
import { addDays, MINUTE_MS, toInstant } from '@/lib/domain/days';
import { ALARM_OFFSETS } from '@/lib/domain/entries';
import { buildEntry } from '@/test/builders';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';

afterEach(stopTestPhones);

async function listAlarms(phone) {
  await phone.services.alarms.waitUntilIdle();
  return phone.platform.alarms.pending;
}

async function listFireTimes(phone) {
  return (await listAlarms(phone)).map((alarm) => alarm.fireAt);
}

async function startPhoneWithDailyEntries(dayCount) {
  const phone = await startTestPhone();
  const entries = Array.from({ length: dayCount }, (_, index) =>
    buildEntry({ text: `Day ${index}`, date: addDays('2027-01-11', index), startMin: 900 }),
  );
  await phone.services.entries.restoreEntries(entries);
  return phone;
}

describe('scheduling', () => {
  test('a timed entry rings at its start, with its text and day', async () => {
    const phone = await startTestPhone();
    const entry = await phone.addEntry({ text: '병원', date: '2027-01-12', startMin: 900 });

    expect(await listAlarms(phone)).toEqual([
      {
        id: `entry-${entry.id}`,
        fireAt: Date.parse('2027-01-12T15:00+09:00'),
        date: '2027-01-12',
        title: '병원',
        body: 'Now · 15:00',
      },
    ]);
  });

  test.each([
    ['an all-day entry', {}],
    ['a time that has passed today', { startMin: 540 }],
    ['a start at this very instant', { startMin: 600 }],
    ['an entry with no alarm', { startMin: 900, alarmOffsetMin: null }],
  ])('%s schedules nothing', async (_name, fields) => {
    const phone = await startTestPhone();
    await phone.addEntry(fields);

    expect(await listAlarms(phone)).toEqual([]);
  });

  test('an entry at 14:00 that is moved to 17:00 has one alarm, at 17:00', async () => {
    const phone = await startTestPhone();
    const entry = await phone.addEntry({ startMin: 840 });
    await listAlarms(phone);

    await phone.services.entries.saveEntry({ id: entry.id, draft: { ...entry, startMin: 1020 } });

    expect(await listFireTimes(phone)).toEqual([Date.parse('2027-01-11T17:00+09:00')]);
  });

  test('an entry ticked before its time loses its alarm, and gets it back when unticked', async () => {
    const phone = await startTestPhone();
    const entry = await phone.addEntry({ startMin: 840 });

    await phone.services.entries.setEntryDone(entry.id, true);
    expect(await listAlarms(phone)).toHaveLength(0);

    await phone.services.entries.setEntryDone(entry.id, false);
    expect(await listAlarms(phone)).toHaveLength(1);
  });

  test('deleting an entry cancels its alarm', async () => {
    const phone = await startTestPhone();
    const entry = await phone.addEntry({ startMin: 840 });
    await listAlarms(phone);

    await phone.services.entries.deleteEntries([entry.id]);

    expect(await listAlarms(phone)).toEqual([]);
  });

  test('an alarm 30 minutes before an entry at 00:10 tomorrow rings at 23:40 today', async () => {
    const phone = await startTestPhone();
    await phone.addEntry({ date: '2027-01-12', startMin: 10, alarmOffsetMin: 30 });

    expect(await listFireTimes(phone)).toEqual([Date.parse('2027-01-11T23:40+09:00')]);
  });

  test('after the phone moves from Seoul to London, a 15:00 entry rings at 15:00 in London', async () => {
    const phone = await startTestPhone();
    await phone.addEntry({ date: '2027-01-12', startMin: 900 });
    await listAlarms(phone);

    setTimeZone('Europe/London');
    phone.platform.lifecycle.enterForeground();

    expect(await listFireTimes(phone)).toEqual([Date.parse('2027-01-12T15:00Z')]);
  });

  test('a change of language rewrites the scheduled text', async () => {
    const phone = await startTestPhone();
    await phone.addEntry({ startMin: 900, alarmOffsetMin: 10 });
    await listAlarms(phone);

    phone.platform.locale.getLanguage = () => 'ko';
    phone.platform.lifecycle.enterForeground();

    expect(await listAlarms(phone)).toMatchObject([{ body: '10분 뒤 · 15:00' }]);
  });

  test('an unchanged alarm is not scheduled a second time', async () => {
    const phone = await startTestPhone();
    await phone.addEntry({ startMin: 900 });
    await listAlarms(phone);

    await phone.addEntry();
    await listAlarms(phone);

    expect(phone.platform.alarms.calls.filter((call) => call.startsWith('schedule'))).toHaveLength(
      1,
    );
  });

  test('a cold start schedules again what the system still lists', async () => {
    const phone = await startTestPhone();
    const entry = await phone.addEntry({ startMin: 900 });
    await listAlarms(phone);
    phone.platform.alarms.calls = [];

    await phone.restart();
    await listAlarms(phone);

    expect(phone.platform.alarms.calls).toContain(`schedule entry-${entry.id}`);
  });

  test('a due alarm that the system has not delivered yet is not cancelled', async () => {
    const phone = await startTestPhone();
    await phone.addEntry({ startMin: 601 });
    await listAlarms(phone);

    phone.platform.clock.advanceBy(2 * MINUTE_MS);
    phone.platform.lifecycle.enterForeground();

    expect(await listAlarms(phone)).toHaveLength(1);
  });

  test('an alarm that the system refuses does not block the later ones', async () => {
    const phone = await startTestPhone();
    await listAlarms(phone);
    jest.spyOn(phone.platform.alarms, 'schedule').mockRejectedValueOnce(new Error('refused'));

    await phone.services.entries.restoreEntries([
      buildEntry({ text: 'First', startMin: 700 }),
      buildEntry({ text: 'Second', startMin: 800 }),
    ]);

    expect(await listAlarms(phone)).toMatchObject([{ title: 'Second' }]);
  });
});

describe('the limit of 60', () => {
  test('of 600 future entries the nearest 60 are scheduled, then one notice to open Galpi', async () => {
    const phone = await startPhoneWithDailyEntries(600);

    const titles = (await listAlarms(phone)).map((alarm) => alarm.title);

    expect(titles).toEqual([
      ...Array.from({ length: 60 }, (_, index) => `Day ${index}`),
      'Open Galpi to keep your alarms coming',
    ]);
  });

  test('opening Galpi after the notice schedules the next 60', async () => {
    const phone = await startPhoneWithDailyEntries(600);
    const notice = (await listAlarms(phone)).at(-1);
    phone.platform.clock.setTime(notice.fireAt);
    phone.platform.alarms.pending = [];

    phone.platform.lifecycle.enterForeground();

    const titles = (await listAlarms(phone)).map((alarm) => alarm.title);
    expect(titles.slice(0, 60)).toEqual(
      Array.from({ length: 60 }, (_, index) => `Day ${60 + index}`),
    );
  });

  test('exactly 60 entries need no notice', async () => {
    expect(await listAlarms(await startPhoneWithDailyEntries(60))).toHaveLength(60);
  });

  test('for any entries, the scheduled times are the nearest 60 of all', async () => {
    const entryArbitrary = fc.record({
      date: fc.integer({ min: -1, max: 12 }).map((offset) => addDays('2027-01-11', offset)),
      startMin: fc.oneof(fc.integer({ min: 0, max: 60 }), fc.integer({ min: 1380, max: 1439 })),
      alarmOffsetMin: fc.constantFrom(...ALARM_OFFSETS),
    });
    const entriesArbitrary = fc.array(entryArbitrary, { maxLength: 200, size: 'max' });

    await fc.assert(
      fc.asyncProperty(entriesArbitrary, async (entries) => {
        const now = toInstant('2027-01-11', 1410);
        const phone = await startTestPhone((platform) => platform.clock.setTime(now));
        await phone.services.entries.restoreEntries(entries.map((fields) => buildEntry(fields)));

        const expectedTimes = entries
          .map((entry) => toInstant(entry.date, entry.startMin - entry.alarmOffsetMin))
          .filter((fireAt) => fireAt > now)
          .sort((left, right) => left - right);
        expect((await listFireTimes(phone)).slice(0, 60)).toEqual(expectedTimes.slice(0, 60));
      }),
      { seed: 20270111, numRuns: 30 },
    );
  });
});

describe('permission', () => {
  async function startPhoneThatDenies() {
    const phone = await startTestPhone(
      (platform) => void (platform.alarms.promptAnswer = 'denied'),
    );
    await phone.addEntry({ startMin: 900 });
    await listAlarms(phone);
    return phone;
  }

  test('is not requested before the first timed entry', async () => {
    const phone = await startTestPhone();
    await phone.addEntry();
    await listAlarms(phone);

    expect(phone.platform.alarms.calls).toEqual([]);
  });

  test('is requested at the first timed entry, after the channel exists', async () => {
    const phone = await startTestPhone();
    await phone.addEntry({ startMin: 900 });
    await listAlarms(phone);

    expect(phone.platform.alarms.calls.slice(0, 2)).toEqual([
      'configureChannel',
      'requestPermission',
    ]);
  });

  test('when denied, alarms are reported as blocked', async () => {
    const phone = await startPhoneThatDenies();

    expect(phone.services.alarms.areAlarmsBlocked()).toBe(true);
  });

  test('when denied, is not requested again', async () => {
    const phone = await startPhoneThatDenies();
    await phone.addEntry({ startMin: 960 });
    await listAlarms(phone);

    expect(phone.platform.alarms.calls.filter((call) => call === 'requestPermission')).toHaveLength(
      1,
    );
  });

  test('denied, then granted in the system settings: the alarms are scheduled on return', async () => {
    const phone = await startPhoneThatDenies();

    phone.platform.alarms.permission = 'granted';
    phone.platform.lifecycle.enterForeground();

    expect(await listAlarms(phone)).toHaveLength(1);
    expect(phone.services.alarms.areAlarmsBlocked()).toBe(false);
  });
});
