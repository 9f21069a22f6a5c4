/** Queries and actions for stored photos. */
import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { Keyboard } from 'react-native';
import { useServices } from '@/contexts/ServicesContext';
import type { DayKey } from '@/lib/domain/days';
import type { Photo } from '@/lib/domain/diary/records';

export function useDayPhotos(date: DayKey) {
  const { photos } = useServices().diary;
  return useQuery({
    queryKey: ['photos', 'day', date],
    queryFn: () => photos.listPhotos({ from: date, to: date }),
    meta: { topics: ['photos'] },
  });
}

export function useSaveCaption() {
  return useServices().diary.photos.saveCaption;
}

export function useDeletePhoto() {
  return useMutation({ mutationFn: useServices().diary.photos.deletePhoto });
}

/** Opens the viewer on the photo, among the other photos of its day. */
export function openPhotoViewer({ date, id }: Pick<Photo, 'date' | 'id'>): void {
  Keyboard.dismiss();
  router.navigate({ pathname: '/photos/[date]', params: { date, id } });
}
