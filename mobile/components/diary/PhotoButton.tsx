/** A thumbnail that opens the viewer. */
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Touchable } from '@/components/ui';
import { openPhotoViewer } from '@/hooks/diary/usePhotos';
import type { Photo } from '@/lib/domain/diary/records';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoButtonProps extends ComponentProps<typeof PhotoThumbnail> {
  photo: Photo;
  /** The photo's index among those shown, for its accessible name. */
  index: number;
}

export function PhotoButton({ photo, index, ...thumbnailProps }: PhotoButtonProps) {
  const { t } = useTranslation();
  const name = t('diary.photos.numbered', { number: index + 1 });
  return (
    <Touchable
      aria-label={photo.caption ? `${name}, ${photo.caption}` : name}
      onPress={() => openPhotoViewer(photo)}
    >
      <PhotoThumbnail photo={photo} {...thumbnailProps} />
    </Touchable>
  );
}
