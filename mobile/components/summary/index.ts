/** Closing the day. */
import type { ComponentType } from 'react';

export const CloseDayPrompt: ComponentType<{ today: string }> = () => null;
export const DaySummarySection: ComponentType<{ date: string }> = () => null;
