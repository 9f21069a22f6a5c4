/** Photos, the memo and memories. */
export { formatDayCounts } from './dayCounts';
export { DayMemoField } from './DayMemoField';
export { DayPhotos } from './DayPhotos';
export { MemoryCards } from './MemoryCards';
export { PhotoButton } from './PhotoButton';
export { PhotoThumbnail } from './PhotoThumbnail';
export { PhotoViewerScreen } from './PhotoViewerScreen';
