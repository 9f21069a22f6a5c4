import { AUTOSAVE_INTERVAL_MS, createAutosaver } from './autosaver';

let saveText;
let autosaver;

const getSavedTexts = () => saveText.mock.calls.flat();

beforeEach(() => {
  jest.useFakeTimers();
  saveText = jest.fn(async () => {});
  autosaver = createAutosaver({ saveText, onSaved: () => {}, onFailed: () => {} });
});
afterEach(() => jest.useRealTimers());

it('saves the first change at once', () => {
  autosaver.scheduleSave('a');

  expect(getSavedTexts()).toEqual(['a']);
});

it('saves only the latest of the changes within one interval', () => {
  ['a', 'ab', 'abc'].forEach(autosaver.scheduleSave);

  jest.advanceTimersByTime(AUTOSAVE_INTERVAL_MS);

  expect(getSavedTexts()).toEqual(['a', 'abc']);
});

it('saves waiting text on flush, before the timer fires', async () => {
  ['a', 'ab'].forEach(autosaver.scheduleSave);

  await autosaver.flush();

  expect(getSavedTexts()).toEqual(['a', 'ab']);
});

it('writes nothing on flush when nothing was typed', async () => {
  await autosaver.flush();

  expect(getSavedTexts()).toEqual([]);
});

it('reports on flush that the save in progress failed', async () => {
  saveText.mockRejectedValue(new Error('disk full'));
  autosaver.scheduleSave('a');

  expect(await autosaver.flush()).toBe(false);
});

it('retries a failed save on the next flush', async () => {
  saveText.mockRejectedValueOnce(new Error('disk full'));
  autosaver.scheduleSave('a');
  await autosaver.flush();

  expect(await autosaver.flush()).toBe(true);
  expect(getSavedTexts()).toEqual(['a', 'a']);
});
