import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AppRegistry } from 'react-native';
// Doubles the native halves of expo-linking, Reanimated and Gesture Handler.
import 'expo-router/testing-library';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-sqlite', () => require('@/test/doubles/expoSqlite'));
jest.mock('expo-notifications');
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline() {} }) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'ko', regionCode: 'KR' }],
  getCalendars: () => [{ timeZone: 'Asia/Seoul', firstWeekday: 1 }],
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Metro provides `require.context`; the router's testing library provides it for Jest.
jest.mock('@/Routes', () => {
  const { ExpoRoot } = require('expo-router');
  const context = require('expo-router/testing-library').getMockContext('./app');
  return { Routes: () => <ExpoRoot context={context} /> };
});

// The first launch compiles every screen.
jest.setTimeout(300_000);

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
require('./index');

async function launchApp() {
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const App = getRootComponent();
  render(<App />);
  return screen.findByLabelText('한 줄 적기', {}, { timeout: 30_000 });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 11, 10, 0), advanceTimers: true });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove() {} });
});

test('the phone entry point saves a typed line and schedules its notification', async () => {
  const lineInput = await launchApp();

  fireEvent.changeText(lineInput, '내일 3시 병원');
  await act(async () =>
    fireEvent(lineInput, 'submitEditing', { nativeEvent: { text: '내일 3시 병원' } }),
  );

  await waitFor(() =>
    expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
      { content: { title: '병원' }, trigger: { date: new Date(2027, 0, 12, 15, 0).getTime() } },
    ]),
  );
});

test('a syllable that the keyboard commits after Enter is saved and does not return to the field', async () => {
  const lineInput = await launchApp();
  fireEvent.changeText(lineInput, '3시 회으');

  fireEvent(lineInput, 'submitEditing', { nativeEvent: { text: '3시 회의' } });
  fireEvent.changeText(lineInput, '3시 회의');

  expect(await screen.findByText('회의')).toBeOnTheScreen();
  expect(lineInput).toHaveDisplayValue('');
});

test('a notification that launches the app opens its day', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { date: '2027-01-20' } } } },
  });

  await launchApp();

  expect(await screen.findByText('1월 20일')).toBeOnTheScreen();
});
