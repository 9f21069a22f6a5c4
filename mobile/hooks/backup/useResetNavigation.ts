/** Opens Today on new screens, because mounted ones still hold typed lines and search terms. */
import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

export function useResetNavigation(): () => void {
  const rootStack = useNavigation('/');
  return () => rootStack.dispatch(CommonActions.reset({ routes: [{ name: '(tabs)' }] }));
}
