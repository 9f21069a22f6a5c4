/** The root stack: the tabs, the screens pushed over them, and Entry Edit as a modal. */
import { Stack } from 'expo-router';
import { ToastHost } from '@/components/feedback';
import { FooterHeightProvider } from '@/contexts/FooterHeightContext';
import { NewEntryProvider } from '@/contexts/NewEntryContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useNotificationNavigation } from '@/hooks/useAlarms';

export { RouteErrorBoundary as ErrorBoundary } from '@/components/shell';

/** Puts the tabs behind a screen that a link opens, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

const MODAL_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

export default function RootLayout() {
  const { colors } = useTheme();
  useNotificationNavigation();
  return (
    <NewEntryProvider>
      <FooterHeightProvider>
        <Stack
          screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.paper } }}
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="entry/new" options={MODAL_OPTIONS} />
          <Stack.Screen name="entry/[id]" options={MODAL_OPTIONS} />
        </Stack>
        <ToastHost />
      </FooterHeightProvider>
    </NewEntryProvider>
  );
}
