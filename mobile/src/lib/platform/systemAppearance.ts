/** Makes what the system draws (keyboard, dialogs, the next splash screen) follow the paper tone. */
import { Appearance } from 'react-native';
import type { ServiceContext } from '@/lib/services/context';
import { createReconciler, type Reconciler } from '@/lib/services/reconciler';
import { SplashTheme } from '@/modules/splash-theme';

export function createAppearanceReconciler(context: ServiceContext): Reconciler {
  return createReconciler(context, {
    operation: 'apply system appearance',
    topics: ['settings'],
    async reconcile() {
      const { paperTone } = context.settings.getSettings();
      Appearance.setColorScheme(paperTone === 'night' ? 'dark' : 'light');
      await SplashTheme?.setTone(paperTone);
    },
  });
}
