/** The result of the last key test. */
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/feedback';
import { Spacing } from '@/constants/Layout';
import { useDescribeAiFailure, type useTestAiKey } from '@/hooks/summary/useAiKey';

export function KeyTestNotice({ testing }: { testing: ReturnType<typeof useTestAiKey> }) {
  const { t } = useTranslation();
  const describeFailure = useDescribeAiFailure();
  const failure = testing.data;

  if (testing.isIdle || testing.isPending) return null;
  if (failure === null) {
    return <Notice isAlert icon={Check} message={t('ai.testPassed')} style={styles.notice} />;
  }
  const message = failure ? describeFailure(failure) : t('ai.testFailed');
  return <Notice isAlert icon={CircleAlert} message={message} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginTop: Spacing.lg },
});
