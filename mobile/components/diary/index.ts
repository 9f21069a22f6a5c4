/** Photos, the memo and memories. */
import type { ComponentType } from 'react';

export const DayPhotos: ComponentType<{ date: string }> = () => null;
export const DayMemoField: ComponentType<{ date: string }> = () => null;
export const MemoryCards: ComponentType<{ today: string }> = () => null;
