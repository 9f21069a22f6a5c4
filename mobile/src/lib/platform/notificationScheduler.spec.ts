import * as Notifications from 'expo-notifications';
import { createMemoryStore } from '@/test/doubles/keyValueStores';
import { createNotificationScheduler } from './notificationScheduler';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const ALARM = {
  id: 'entry-1',
  title: '병원',
  body: 'Now · 15:00',
  date: '2027-01-12',
  fireAt: 1_799_733_600_000,
};

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

let scheduler;

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove() {} });
  scheduler = createNotificationScheduler(createMemoryStore());
});

test('an alarm is shown and heard while the app is open', async () => {
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test('an alarm is a date trigger under its own id, with sound and its day', async () => {
  await scheduler.schedule(ALARM);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'entry-1',
    content: { title: '병원', body: 'Now · 15:00', data: { date: '2027-01-12' }, sound: true },
    trigger: { type: 'date', date: ALARM.fireAt, channelId: 'alarms' },
  });
});

test('the channel that alarms use has high importance', async () => {
  await scheduler.configureChannel('일정 알림');

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'alarms',
    expect.objectContaining({
      name: '일정 알림',
      importance: Notifications.AndroidImportance.HIGH,
    }),
  );
});

test('removeAll also clears notifications that were already delivered', async () => {
  await scheduler.removeAll();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [
    'iOS before the prompt',
    { status: 'undetermined', granted: false, canAskAgain: true },
    'undetermined',
  ],
  [
    'Android 13 before the prompt',
    { status: 'denied', granted: false, canAskAgain: true },
    'undetermined',
  ],
  [
    'switched off in the settings',
    { status: 'denied', granted: false, canAskAgain: false },
    'denied',
  ],
])('reads the permission: %s', async (_name, response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await scheduler.getPermission()).toBe(expected);
});

test('one refusal on Android 13 counts as denied, although the system would ask again', async () => {
  const refusal = { status: 'denied', granted: false, canAskAgain: true };
  Notifications.requestPermissionsAsync.mockResolvedValue(refusal);
  Notifications.getPermissionsAsync.mockResolvedValue(refusal);

  await scheduler.requestPermission();

  expect(await scheduler.getPermission()).toBe('denied');
});

test('the tap that launched the app is reported and then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValue(buildResponse({ date: '2027-01-12' }));
  const listener = jest.fn();

  scheduler.onOpened(listener);

  expect(listener.mock.calls).toEqual([['2027-01-12']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  [{ date: '2027-01-12' }, [['2027-01-12']]],
  [{ date: '../settings' }, []],
  [undefined, []],
])('a tap with data %j while the app runs reports %j', (data, expectedCalls) => {
  const listener = jest.fn();
  scheduler.onOpened(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(buildResponse(data));

  expect(listener.mock.calls).toEqual(expectedCalls);
});
