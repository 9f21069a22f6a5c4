/** The system's clipboard. */
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import type { TextClipboard } from '@/lib/ports/invites';

export const systemClipboard: TextClipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    const isWritten = await setStringAsync(text);
    if (!isWritten) throw new Error('The clipboard rejected the write');
  },
};
