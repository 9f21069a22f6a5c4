/** A day's photos at full size, each with its caption and a way to delete it. */
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { PageMessage, QuestionDialog } from '@/components/feedback';
import { IconButton, PeriodStepper, Rule, Screen, TopBar } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useDeletePhoto, useSaveCaption } from '@/hooks/diary/usePhotos';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useGoBack } from '@/hooks/useGoBack';
import { MAX_CAPTION_LENGTH } from '@/lib/domain/diary/limits';
import type { Photo } from '@/lib/domain/diary/records';
import { AutosavedInput } from './AutosavedInput';
import { PhotoPager, type PhotoPagerHandle } from './PhotoPager';

interface PhotoViewerProps {
  photos: Photo[];
  initialPhotoId: string | undefined;
}

export function PhotoViewer({ photos, initialPhotoId }: PhotoViewerProps) {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const goBack = useGoBack();
  const saveCaption = useSaveCaption();
  const deletion = useDeletePhoto();
  const pagerRef = useRef<PhotoPagerHandle>(null);
  const [photoToDelete, setPhotoToDelete] = useState<Photo>();
  const [pagerIndex, setPagerIndex] = useState(() => {
    const initialIndex = photos.findIndex(({ id }) => id === initialPhotoId);
    return Math.max(0, initialIndex);
  });
  const index = Math.min(pagerIndex, photos.length - 1);
  const photo = photos[index];

  function askToDelete(): void {
    Keyboard.dismiss();
    deletion.reset();
    setPhotoToDelete(photo);
  }

  function deletePhoto(target: Photo): void {
    const isOnlyPhoto = photos.every(({ id }) => id === target.id);
    deletion.mutate(target, {
      onSuccess() {
        setPhotoToDelete(undefined);
        if (isOnlyPhoto) goBack();
      },
    });
  }

  if (!photo) {
    return (
      <Screen header={<TopBar />}>
        {deletion.isIdle && (
          <PageMessage title={t('diary.viewer.emptyTitle')} body={t('diary.viewer.emptyBody')} />
        )}
      </Screen>
    );
  }

  const header = (
    <TopBar title={formatDate(photo.date, 'yearMonthDay')}>
      <IconButton icon={Trash2} label={t('diary.viewer.delete')} onPress={askToDelete} />
    </TopBar>
  );
  const footer = (
    <>
      {photos.length > 1 && (
        <PeriodStepper
          label={t('diary.photos.position', { number: index + 1, total: photos.length })}
          previousLabel={t('diary.viewer.previous')}
          nextLabel={t('diary.viewer.next')}
          isFirst={index === 0}
          isLast={index === photos.length - 1}
          onStep={(step) => pagerRef.current?.scrollToPhoto(index + step)}
        />
      )}
      <Rule />
      <AutosavedInput
        key={photo.id}
        label={t('diary.viewer.caption')}
        placeholder={t('diary.viewer.captionPlaceholder')}
        storedText={photo.caption ?? ''}
        saveText={(text) => saveCaption(photo.id, text)}
        maxLength={MAX_CAPTION_LENGTH}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.caption}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      {/* A deletion remounts the pager, which resets its zoom and its scroll offset. */}
      <PhotoPager
        key={photos.length}
        ref={pagerRef}
        photos={photos}
        initialIndex={index}
        onIndexChange={setPagerIndex}
      />
      {photoToDelete && (
        <QuestionDialog
          title={t('diary.viewer.deleteTitle')}
          body={deletion.isError ? t('diary.viewer.deleteFailed') : t('diary.viewer.deleteBody')}
          confirmLabel={t('common.delete')}
          isDestructive
          isBusy={deletion.isPending}
          onConfirm={() => deletePhoto(photoToDelete)}
          onCancel={() => setPhotoToDelete(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Two lines are reserved, so that the photo keeps its position from one caption to the next.
  caption: { minHeight: 56, maxHeight: 128, paddingTop: Spacing.sm },
});
