/** Says what the room will not get: too much to send, or entries during which the owner looks free. */
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/feedback';
import type { SharePreview } from '@/lib/domain/rooms/sharePreview';

export function PreviewWarning({ preview }: { preview: SharePreview }) {
  const { t } = useTranslation();
  const { isTooLarge, allDayCount, excludedCount } = preview;
  if (isTooLarge) {
    return <Notice isAlert icon={TriangleAlert} message={t('rooms.preview.tooLarge')} />;
  }
  const count = allDayCount + excludedCount;
  if (count === 0) return null;
  const entries = [
    allDayCount > 0 && t('rooms.preview.allDayCount', { count: allDayCount }),
    excludedCount > 0 && t('rooms.preview.excludedCount', { count: excludedCount }),
  ]
    .filter(Boolean)
    .join(t('rooms.preview.countSeparator'));
  return <Notice message={t('rooms.preview.lookFree', { count, entries })} />;
}
