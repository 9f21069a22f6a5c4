/** Shown for a link that leads nowhere. */
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, Screen, TopBar } from '@/components/ui';
import { PageMessage } from './PageMessage';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen
      header={<TopBar />}
      footer={<Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />}
    >
      <PageMessage title={t('common.notFound.title')} body={t('common.notFound.body')} />
    </Screen>
  );
}
