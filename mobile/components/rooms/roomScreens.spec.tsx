/** The room screens on React Native's own components, which the browser tests never render. */
import 'react-native-gesture-handler/jestSetup';
import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { I18nextProvider } from 'react-i18next';
import RoomRoute from '@/app/rooms/[id]/index';
import InviteRoute from '@/app/rooms/[id]/invite';
import RoomListRoute from '@/app/rooms/index';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { createI18n } from '@/locales';
import { createSharedRoom } from '@/test/roomPhones';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

const ROUTES = {
  'rooms/index': RoomListRoute,
  'rooms/[id]/index': RoomRoute,
  'rooms/[id]/invite': InviteRoute,
};

function renderRoute({ services }, initialUrl) {
  const i18n = createI18n('en');
  const wrapper = ({ children }) => (
    <I18nextProvider i18n={i18n}>
      <ServicesProvider services={services}>
        <ThemeProvider paperTone="cream" typeface="sans">
          {children}
        </ThemeProvider>
      </ServicesProvider>
    </I18nextProvider>
  );
  renderRouter(ROUTES, { initialUrl, wrapper });
}

afterEach(stopTestPhones);

test('a build with no relay address says so, and offers no way into a room', async () => {
  const phone = await startTestPhone((platform) => {
    platform.rooms.relay = null;
  });

  renderRoute(phone, '/rooms');

  expect(await screen.findByText(/has no relay address/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Create a room|Join with a code/ })).toBeNull();
});

test('a room draws a bar for a busy time once its grid is measured', async () => {
  const phone = await startTestPhone();
  await phone.addEntry({ date: '2027-01-12', startMin: 720, endMin: 840 });
  const { roomId } = await createSharedRoom(phone);
  renderRoute(phone, `/rooms/${roomId}`);

  const layout = { width: 342, height: 230 };
  fireEvent(await screen.findByTestId('week-grid'), 'layout', { nativeEvent: { layout } });

  const bar = screen.getByTestId('busy-bar', { includeHiddenElements: true });
  expect(bar.props).toMatchObject({ y: 45.5, height: 29 });
});

test('an invite draws its QR code and its text', async () => {
  const phone = await startTestPhone();
  const { roomId, code } = await createSharedRoom(phone);

  renderRoute(phone, `/rooms/${roomId}/invite`);

  expect(await screen.findByLabelText('QR code of the invite')).toBeOnTheScreen();
  expect(screen.getByTestId('invite-code')).toHaveTextContent(code);
});
