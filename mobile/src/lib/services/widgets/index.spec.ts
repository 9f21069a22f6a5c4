/** When the widgets are updated. */
import { startTestPhone, stopTestPhones } from '@/test/testPhone';
import { WIDGET_DEBOUNCE_MS } from '.';

let phone;
let publishSpy;

beforeEach(async () => {
  phone = await startTestPhone();
  await phone.services.widgets.waitUntilIdle();
  publishSpy = jest.spyOn(phone.platform.widgets, 'publish');
  jest.useFakeTimers();
});

afterEach(async () => {
  jest.useRealTimers();
  await stopTestPhones();
});

const getPage = () => phone.platform.widgets.snapshot.pages[0];

test('a change does no widget work until the owner pauses', async () => {
  await phone.addEntry();
  await jest.advanceTimersByTimeAsync(WIDGET_DEBOUNCE_MS - 1);

  expect(publishSpy).not.toHaveBeenCalled();
});

test('a burst of changes is published once', async () => {
  for (let index = 0; index < 5; index++) {
    await phone.addEntry();
    await jest.advanceTimersByTimeAsync(WIDGET_DEBOUNCE_MS / 2);
  }
  await jest.advanceTimersByTimeAsync(WIDGET_DEBOUNCE_MS);

  expect(publishSpy).toHaveBeenCalledTimes(1);
  expect(getPage().taskCount).toBe(5);
});

test('leaving the app publishes a pending change at once', async () => {
  await phone.addEntry();
  phone.platform.lifecycle.enterBackground();
  await jest.advanceTimersByTimeAsync(0);

  expect(getPage().taskCount).toBe(1);
});

test('a change that commits in the background is published without a timer', async () => {
  phone.platform.lifecycle.enterBackground();
  await phone.addEntry();
  await jest.advanceTimersByTimeAsync(0);

  expect(getPage().taskCount).toBe(1);
});

test('returning on a later day publishes that day', async () => {
  phone.platform.clock.setTime(Date.parse('2027-01-12T00:30:00+09:00'));
  phone.platform.lifecycle.enterForeground();
  await jest.advanceTimersByTimeAsync(WIDGET_DEBOUNCE_MS);

  expect(getPage().date).toBe('2027-01-12');
});

test('a failed update is logged, and the next change publishes everything', async () => {
  publishSpy.mockRejectedValueOnce(new Error('host unavailable'));
  await phone.addEntry();
  await jest.advanceTimersByTimeAsync(WIDGET_DEBOUNCE_MS);
  await phone.addEntry();
  await jest.advanceTimersByTimeAsync(WIDGET_DEBOUNCE_MS);

  expect(phone.platform.logger.loggedErrors).toMatchObject([{ operation: 'reconcile widgets' }]);
  expect(getPage().taskCount).toBe(2);
});

test('stopping the services cancels a pending update', async () => {
  await phone.addEntry();
  await phone.services.stop();
  await jest.advanceTimersByTimeAsync(WIDGET_DEBOUNCE_MS);

  expect(phone.platform.logger.loggedErrors).toEqual([]);
});
