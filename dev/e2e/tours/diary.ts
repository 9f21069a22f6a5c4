/** Tours of photos, the memo, memories, Records and search. */
import { expect } from '@playwright/test';
import type { Phone } from '@dev/e2e/support/Phone';
import { pickFiles, renderPictureFile, toJpegFile } from '@dev/e2e/support/photos';
import type { Tour } from './tour';

const TEXTS = {
  en: {
    caption: 'The river on the way home 🌇, just before the lamps came on',
    memo: 'Got off one stop early and found a tiny bookshop.\nThe owner keeps a list of what the regulars are reading, and now I am on it. Go back on Saturday.',
    commonWord: 'mina',
    captionWord: 'CAFÉ',
    missingWord: 'zeppelin',
  },
  ko: {
    caption: '집에 오는 길의 한강 🌇 가로등이 켜지기 바로 전에',
    memo: '한 정거장 먼저 내려 걷다가 작은 책방을 발견했다.\n주인이 단골들이 읽는 책을 적어 두는데 이제 내 이름도 있다. 토요일에 또 가야지.',
    commonWord: '민아',
    captionWord: '카페',
    missingWord: '비행선',
  },
};

async function waitForImages({ page }: Phone, minCount: number): Promise<void> {
  await page.waitForFunction((count) => {
    const images = [...document.images].filter((image) => image.checkVisibility());
    return images.filter((image) => image.naturalWidth > 0).length >= count;
  }, minCount);
}

const tourPhotos: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  const texts = TEXTS[phone.language];
  const memo = page.getByRole('textbox', { name: t('diary.memo.title') });
  await phone.openApp('/day/2027-01-09');
  await memo.waitFor();
  await inspectScreen('empty-day');

  const files = await Promise.all((['sunset', 'coffee', 'night'] as const).map(renderPictureFile));
  await pickFiles(phone, [...files, toJpegFile('IMG_0412.jpg', Buffer.from('truncated'))]);
  await page.getByRole('alert').waitFor();
  await memo.fill(texts.memo);
  await page.getByText(t('diary.autosave.saved')).scrollIntoViewIfNeeded();
  await inspectScreen('one-unreadable');

  await phone.getButton(t('diary.photos.numbered', { number: 1 })).click();
  await page.getByRole('textbox', { name: t('diary.viewer.caption') }).fill(texts.caption);
  await page.getByRole('img', { name: texts.caption }).waitFor();
  await inspectScreen('viewer');

  await phone.getButton(t('diary.viewer.delete')).click();
  await inspectScreen('delete');
  await phone.getButton(t('common.cancel')).click();
  await phone.getButton(t('common.back')).click();

  await phone.runSql(
    "CREATE TRIGGER fail BEFORE INSERT ON day_memos BEGIN SELECT RAISE(FAIL, 'full'); END",
  );
  await memo.fill(texts.caption);
  await phone.getButton(t('common.retry')).scrollIntoViewIfNeeded();
  await inspectScreen('memo-failed');

  await page.evaluate(() =>
    window.galpi.services.context.platform.files.remove('documents/photos'),
  );
  await phone.openApp('/photos/2027-01-09');
  await page.getByText(t('diary.viewer.unreadable')).first().waitFor();
  await inspectScreen('file-missing');
};

const tourRecords: Tour = async (phone, inspectScreen) => {
  const { page, t } = phone;
  const texts = TEXTS[phone.language];
  const searchField = page.getByRole('searchbox');
  await phone.openTab('records');
  await page.getByText(t('records.empty.title')).waitFor();
  await inspectScreen('empty');

  await phone.openTab('today');
  await page.evaluate(() => window.galpi.loadSampleDiary());
  await phone.getButton(new RegExp(t('diary.memories.monthAgo'))).scrollIntoViewIfNeeded();
  await waitForImages(phone, 2);
  await inspectScreen('memories');

  await phone.openApp('/records');
  await waitForImages(phone, 3);
  await inspectScreen('days');

  await searchField.fill(texts.commonWord);
  await page.getByText(t('records.search.kinds.memo')).first().waitFor();
  await inspectScreen('search');

  await searchField.fill(texts.captionWord);
  await page.getByText(t('records.search.kinds.caption')).first().waitFor();
  await waitForImages(phone, 1);
  await inspectScreen('search-captions');

  await searchField.fill(texts.missingWord);
  await page.getByText(t('records.search.nothingFoundHint')).waitFor();
  await inspectScreen('nothing-found');

  await phone.runSql('ALTER TABLE day_memos RENAME TO unavailable');
  await searchField.fill(texts.commonWord);
  await page.getByText(t('common.loadFailed.title')).waitFor();
  await inspectScreen('failed');

  await phone.getButton(t('records.retrospective')).click();
  await expect(page.getByText(t('records.chooseMonth'))).toBeInViewport();
  await inspectScreen('month-picker');
};

export const DIARY_TOURS = { photos: tourPhotos, records: tourRecords };
