import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { appLifecycle, reloadOnTimeZoneChange } from './lifecycle';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ clearInitialURL: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

function emitAppState(state) {
  for (const [, listener] of AppState.addEventListener.mock.calls) listener(state);
}

test.each([
  ['Europe/London', 1],
  ['Asia/Seoul', 0],
])('returning in %s after a launch in Seoul reloads %i times', (timeZone, reloadCount) => {
  getCalendars.mockReturnValue([{ timeZone: 'Asia/Seoul' }]);
  reloadOnTimeZoneChange();
  getCalendars.mockReturnValue([{ timeZone }]);

  emitAppState('active');

  expect(reloadAppAsync).toHaveBeenCalledTimes(reloadCount);
});

test('the iOS app switcher counts as the background', () => {
  const listener = jest.fn();
  appLifecycle.onBackground(listener);

  emitAppState('inactive');

  expect(listener).toHaveBeenCalledTimes(1);
});
