/** Rewrites saved, generated texts whose entries or photos have changed. It makes no request. */
import type { Session } from '@/lib/db/database';
import { shouldKeepText, type DiaryText } from '@/lib/domain/summary/diaryText';
import type { ServiceContext } from '@/lib/services/context';
import { createReconciler, type Reconciler } from '@/lib/services/reconciler';
import type { TextKind } from './textKinds';
import { getSourceChange, readTextPage } from './textPage';

export function createTextReconciler<Text extends DiaryText>(
  context: ServiceContext,
  kind: TextKind<Text>,
): Reconciler {
  const { database } = context;
  // Lets Undo, or a second tick, bring a model's text back. It is held in memory only, so that a
  // deleted title is not left on disk.
  const replacedModelTexts = new Map<string, Text>();

  async function reviewText(session: Session, period: string): Promise<void> {
    const page = await readTextPage(session, kind, period);
    const { saved, template } = page;
    if (!saved) return;
    if (saved.source === 'ai') replacedModelTexts.set(period, saved);
    // A replacement inherits `createdAt`; a text that the owner has saved since has its own.
    const modelText = replacedModelTexts.get(period);
    const original = modelText?.createdAt === saved.createdAt ? modelText : saved;
    const text = shouldKeepText(original, getSourceChange(kind, original, page))
      ? original
      : { ...template, createdAt: saved.createdAt };
    if (text === original) replacedModelTexts.delete(period);
    await kind.store.putText(session, text);
  }

  return createReconciler(context, {
    operation: `review ${kind.topic}`,
    topics: ['entries', 'photos'],
    async reconcile() {
      for (const period of await database.read(kind.store.listPeriodsToReview)) {
        await database.write([kind.topic], (session) => reviewText(session, period));
      }
    },
  });
}
