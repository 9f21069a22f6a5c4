import fc from 'fast-check';
import { updateEntry } from '@/lib/db/entryStore';
import { insertRetrospectives } from '@/lib/db/retrospectiveStore';
import { insertSummaries, summaryTable } from '@/lib/db/summaryStore';
import { buildDraft } from '@/test/builders';
import { addPhotoRow, generateAndSave, setModelAnswer } from '@/test/summaryPhones';
import { startTestPhone, stopTestPhones } from '@/test/testPhone';

const TODAY = '2027-01-11';
const MODEL_TEXT = 'I saw the dentist and kept a photo.';

let phone, entry, photo;

const editEntry = (fields) =>
  phone.services.entries.saveEntry({ id: entry.id, draft: buildDraft({ ...entry, ...fields }) });

beforeEach(async () => {
  phone = await startTestPhone();
  entry = await phone.addEntry({ startMin: 840, done: true });
  photo = await addPhotoRow(phone, TODAY);
});
afterEach(stopTestPhones);

describe.each([
  ['days', TODAY, insertSummaries],
  ['months', '2027-01', insertRetrospectives],
])('a saved text of %s', (kind, period, importTexts) => {
  const getService = () => phone.services.summaries[kind];

  async function readSettledPage() {
    await phone.services.summaries.waitUntilIdle();
    return getService().readPage(period);
  }

  async function saveModelText() {
    await setModelAnswer(phone, MODEL_TEXT);
    await generateAndSave(getService(), period);
  }

  async function expectCurrentTemplate() {
    const { saved, template } = await readSettledPage();
    expect(saved).toMatchObject({ text: template.text, source: 'template' });
  }

  async function expectSavedText(text, sourceChange) {
    const page = await readSettledPage();
    expect([page.saved.text, getService().getSourceChange(page.saved, page)]).toEqual([
      text,
      sourceChange,
    ]);
  }

  test.each([
    ['an entry is unticked', () => editEntry({ done: false })],
    ['an entry is deleted', () => phone.services.entries.deleteEntries([entry.id])],
    ['an entry is renamed', () => editEntry({ text: 'Gym' })],
    ['an entry is retimed', () => editEntry({ startMin: 900 })],
    ['an entry is moved away', () => editEntry({ date: '2026-12-31' })],
    ['a photo is deleted', () => phone.services.diary.photos.deletePhoto(photo)],
  ])(
    'falls back from the model to the template, with no request, when %s',
    async (_name, retractSource) => {
      await saveModelText();
      await retractSource();
      await expectCurrentTemplate();
      expect(phone.platform.summarizers.claude.requests).toHaveLength(1);
    },
  );

  test('gets the model text back when the entry is ticked again', async () => {
    await saveModelText();
    await editEntry({ done: false });
    await expectCurrentTemplate();
    await editEntry({ done: true });
    await expectSavedText(MODEL_TEXT, 'none');
  });

  test('gets the model text back when a delete is undone', async () => {
    await saveModelText();
    const deletedEntries = await phone.services.entries.deleteEntries([entry.id]);
    await expectCurrentTemplate();
    await phone.services.entries.restoreEntries(deletedEntries);
    await expectSavedText(MODEL_TEXT, 'none');
  });

  test('does not get the model text back over an edit made since', async () => {
    await saveModelText();
    await editEntry({ done: false });
    await expectCurrentTemplate();
    phone.platform.clock.advanceBy(1000);
    await getService().saveEdit(period, { text: 'My words', source: 'template' });
    await editEntry({ done: true });
    await expectSavedText('My words', 'added');
  });

  test('keeps the model text when a field that it does not describe changes', async () => {
    await saveModelText();
    await editEntry({ excludedFromShare: true });
    await expectSavedText(MODEL_TEXT, 'none');
  });

  test('keeps the model text, and reports the addition, when more is done', async () => {
    await saveModelText();
    await phone.addEntry({ text: 'Gym', done: true });
    await expectSavedText(MODEL_TEXT, 'added');
  });

  test('keeps an edit by hand, and reports the retraction, when an entry is deleted', async () => {
    await getService().saveEdit(period, { text: 'My words', source: 'template' });
    await phone.services.entries.deleteEntries([entry.id]);
    await expectSavedText('My words', 'retracted');
  });

  test('is corrected at the next launch when the app was killed just after a change', async () => {
    await saveModelText();
    await phone.services.context.database.write([], (session) =>
      updateEntry(session, { ...entry, done: false }),
    );
    await phone.restart();
    await expectCurrentTemplate();
  });

  test.each([{ done: false }, { text: 'Gym' }])(
    'is corrected for the change %j after an import, which brings no source hashes',
    async (change) => {
      const { template } = await readSettledPage();
      const importedText = { ...template, text: MODEL_TEXT, source: 'ai', sourceHashes: null };
      await phone.services.context.database.write(['entries'], (session) =>
        importTexts(session, [importedText]),
      );
      await expectSavedText(MODEL_TEXT, 'none');
      phone.platform.clock.advanceBy(1000);
      await editEntry(change);
      await expectCurrentTemplate();
    },
  );

  test('equals the current template after any sequence of changes', async () => {
    await generateAndSave(getService(), period);
    const fields = fc.record({
      text: fc.constantFrom('Gym', '치과'),
      date: fc.constantFrom(TODAY, '2027-01-10', '2026-12-31'),
      done: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.tuple(fc.boolean(), fields), { maxLength: 4 }),
        async (changes) => {
          await Promise.all(
            changes.map(([isNew, change]) => (isNew ? phone.addEntry(change) : editEntry(change))),
          );
          await expectCurrentTemplate();
        },
      ),
      { seed: 5, numRuns: 30 },
    );
  });
});

test('a deleted title is in no column of the summary, so search cannot find it', async () => {
  await generateAndSave(phone.services.summaries.days, TODAY);
  await phone.services.entries.deleteEntries([entry.id]);
  await phone.services.summaries.waitUntilIdle();

  const rows = await phone.services.context.database.read((session) =>
    session.select().from(summaryTable),
  );

  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toMatch(/dentist/i);
});
