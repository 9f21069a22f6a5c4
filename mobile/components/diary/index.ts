/** Photos, the memo and memories. */
import type { ComponentType } from 'react';

export { DayPhotos } from './DayPhotos';
export { PhotoButton } from './PhotoButton';
export { PhotoThumbnail } from './PhotoThumbnail';
export const DayMemoField: ComponentType<{ date: string }> = () => null;
export const MemoryCards: ComponentType<{ today: string }> = () => null;
