/** What stands in for a query's data while it loads or after it failed. */
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { PageMessage } from './PageMessage';

/** Local reads usually finish sooner, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 300;

interface QueryFallbackProps {
  query: { isError: boolean; refetch: () => Promise<unknown> };
}

function DelayedSpinner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={colors.faded}
      style={styles.spinner}
    />
  );
}

export function QueryFallback({ query }: QueryFallbackProps) {
  const { t } = useTranslation();
  if (!query.isError) return <DelayedSpinner />;
  return (
    <PageMessage title={t('common.loadFailed.title')} body={t('common.loadFailed.body')}>
      <Button variant="secondary" label={t('common.retry')} onPress={() => void query.refetch()} />
    </PageMessage>
  );
}

const styles = StyleSheet.create({
  spinner: { marginVertical: Spacing.section },
});
