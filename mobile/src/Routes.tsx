/** The router over `app/`. It has its own module so that Fast Refresh picks up new routes. */
import { ExpoRoot } from 'expo-router';

export function Routes() {
  return <ExpoRoot context={require.context('../app')} />;
}
