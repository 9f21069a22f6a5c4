/** The file that an image view shows for a photo. */
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '@/contexts/ServicesContext';

export type PhotoResolution = 'thumbnail' | 'full';

/** A thumbnail that does not load is discarded, and the photo itself is shown until it is rebuilt. */
export function usePhotoSource(fileName: string, requestedResolution: PhotoResolution) {
  const { photos } = useServices().diary;
  // The failure names its file, because a recycled row keeps its state for another photo.
  const [failure, setFailure] = useState<{ fileName: string; fullUri?: string }>();
  const hasFailedBefore = failure?.fileName === fileName;
  const resolution = hasFailedBefore ? 'full' : requestedResolution;

  const { data: uri, isError } = useQuery({
    queryKey: ['photos', resolution, fileName],
    // The signal aborts when a row scrolls away, which drops its thumbnail from the queue.
    queryFn: ({ signal }) =>
      resolution === 'full'
        ? photos.resolvePhotoUri(fileName)
        : photos.resolveThumbnailUri(fileName, signal),
    meta: { topics: ['photos'] },
  });

  function handleLoadError(): void {
    if (resolution === 'thumbnail') void photos.discardThumbnail(fileName);
    setFailure({ fileName, fullUri: resolution === 'full' ? uri : undefined });
  }

  const isUnreadable = isError || (uri !== undefined && uri === failure?.fullUri);
  return { uri, isUnreadable, handleLoadError };
}
