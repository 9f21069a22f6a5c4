/** The whole-screen message for a crash or a launch that failed. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Overline, Screen } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { NewerDatabaseError } from '@/lib/domain/errors';
import { PageMessage } from './PageMessage';

interface FailureScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function FailureScreen({ error, onRetry }: FailureScreenProps) {
  const { t } = useTranslation();
  const cause = error instanceof NewerDatabaseError ? 'newerDatabase' : 'crash';
  return (
    <Screen>
      <View style={styles.overline}>
        <Overline>{t('common.appName')}</Overline>
      </View>
      <PageMessage title={t(`common.${cause}.title`)} body={t(`common.${cause}.body`)} />
      {cause === 'crash' && (
        <Button label={t('common.retry')} onPress={onRetry} style={styles.retryButton} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  overline: { paddingTop: Spacing.md },
  // Not a `footer`, because this screen renders outside the root stack.
  retryButton: { marginTop: 'auto' },
});
