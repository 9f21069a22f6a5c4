/** Generates, saves and deletes one kind of text: day summaries or retrospectives. */
import type { Session } from '@/lib/db/database';
import { findAnswerFault } from '@/lib/domain/summary/answerCheck';
import { hasSources, shouldKeepText, type DiaryText } from '@/lib/domain/summary/diaryText';
import type { AiFailure } from '@/lib/domain/summary/providers';
import { SummarizerError } from '@/lib/ports/summarizers';
import type { ServiceContext } from '@/lib/services/context';
import { getLanguage } from '@/locales';
import type { AiKey } from '@/schemas/aiKey';
import { diaryTextSchema } from '@/schemas/diaryText';
import type { AiKeyService } from './aiKeyService';
import type { TextKind } from './textKinds';
import { getSourceChange, readTextPage, type TextPage } from './textPage';

/** After a `failure` the template is already saved, so there is no `draft`. */
export type Generation<Text> = { draft: Text; failure: null } | { draft: null; failure: AiFailure };

export function createTextService<Text extends DiaryText>(
  { database, i18n, platform }: ServiceContext,
  kind: TextKind<Text>,
  aiKey: AiKeyService,
) {
  function readPage(period: string): Promise<TextPage<Text>> {
    return database.read((session) => readTextPage(session, kind, period));
  }

  function writePage<Result>(
    period: string,
    task: (session: Session, page: TextPage<Text>) => Promise<Result>,
  ): Promise<Result> {
    return database.write([kind.topic], async (session) =>
      task(session, await readTextPage(session, kind, period)),
    );
  }

  /** Returns `draft` while it is true, and otherwise the page's template. */
  function refreshDraft(draft: Text, page: TextPage<Text>): Text {
    return shouldKeepText(draft, getSourceChange(kind, draft, page)) ? draft : page.template;
  }

  async function requestModelText(
    { provider, apiKey }: AiKey,
    page: TextPage<Text>,
  ): Promise<Text> {
    const { instruction, data, evidence } = kind.buildPrompt(page.records, getLanguage(i18n));
    const answer = await platform.summarizers[provider].generateText({ apiKey, instruction, data });
    const fault = findAnswerFault(answer, evidence);
    if (fault) throw new SummarizerError(fault);
    return { ...page.template, text: diaryTextSchema.parse(answer), source: 'ai' };
  }

  /** Skipped when the owner saved another text, or emptied the period, during the request. */
  function saveFallback({ period, saved: textBeforeRequest }: TextPage<Text>): Promise<void> {
    return writePage(period, async (session, { saved, template, records }) => {
      if (saved?.createdAt !== textBeforeRequest?.createdAt || !hasSources(records)) return;
      await kind.store.putText(session, template);
    });
  }

  /** Calls the model only when there is a key and something to describe. */
  async function generateText(period: string): Promise<Generation<Text>> {
    const page = await readPage(period);
    const key = hasSources(page.records) ? await aiKey.findKey() : null;
    if (!key) return { draft: page.template, failure: null };
    try {
      return { draft: await requestModelText(key, page), failure: null };
    } catch (error) {
      if (!(error instanceof SummarizerError)) throw error;
      await saveFallback(page);
      return { draft: null, failure: { provider: key.provider, reason: error.reason } };
    }
  }

  function saveDraft(period: string, draft: Text): Promise<void> {
    return writePage(period, (session, page) =>
      kind.store.putText(session, {
        ...refreshDraft(draft, page),
        createdAt: platform.clock.now(),
      }),
    );
  }

  /** The owner wrote `text` with the current records in view, so they become its sources. */
  async function saveEdit(period: string, edit: Pick<DiaryText, 'text' | 'source'>): Promise<void> {
    const fields = {
      text: diaryTextSchema.parse(edit.text),
      source: edit.source,
      editedByUser: true,
    };
    await writePage(period, (session, { template }) =>
      kind.store.putText(session, { ...template, ...fields }),
    );
  }

  return {
    readPage,
    refreshDraft,
    generateText,
    saveDraft,
    saveEdit,
    getSourceChange: (text: Text, page: TextPage<Text>) => getSourceChange(kind, text, page),
    deleteText: (period: string) =>
      database.write([kind.topic], (session) => kind.store.deleteText(session, period)),
  };
}

export type TextService<Text extends DiaryText> = ReturnType<typeof createTextService<Text>>;
