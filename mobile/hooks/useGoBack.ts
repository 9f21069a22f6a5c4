/** Leaves the current screen, also when a link opened it with no history behind it. */
import { useRouter } from 'expo-router';

export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
