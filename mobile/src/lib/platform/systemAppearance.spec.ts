/** The system's appearance follows the paper tone. */
import { Appearance } from 'react-native';
import { SplashTheme } from '@/modules/splash-theme';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';
import { createAppearanceReconciler } from './systemAppearance';

jest.mock('@/modules/splash-theme', () => ({ SplashTheme: { setTone: jest.fn() } }));

afterEach(stopTestPhones);

test.each([
  ['night', 'dark'],
  ['sepia', 'light'],
])('choosing %s selects the %s scheme and that splash theme', async (paperTone, colorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const { context } = (await startTestPhone()).services;
  const reconciler = createAppearanceReconciler(context);
  reconciler.start();

  await context.settings.updateSettings({ paperTone });
  await reconciler.waitUntilIdle();

  expect(setColorScheme).toHaveBeenLastCalledWith(colorScheme);
  expect(SplashTheme.setTone).toHaveBeenLastCalledWith(paperTone);
});
