/** Adds photos as the owner does, through the picker. */
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { drawPicture, PICTURE_NAMES, type PictureName } from '@dev/sample/pictures';
import type { Phone } from './Phone';

interface PickerFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function toJpegFile(name: string, buffer: Buffer): PickerFile {
  return { name, mimeType: 'image/jpeg', buffer };
}

export async function renderPictureFile(picture: PictureName): Promise<PickerFile> {
  const svg = Buffer.from(drawPicture(picture, 800));
  return toJpegFile(`${picture}.jpg`, await sharp(svg).jpeg().toBuffer());
}

export function listPhotos({ page }: Phone) {
  return page.evaluate(() =>
    window.galpi.services.diary.photos.listPhotos({ from: '1900-01-01', to: '2199-12-31' }),
  );
}

/** Presses "Add photo" on the open day and chooses `files`. */
export async function pickFiles(phone: Phone, files: PickerFile[] | string[]): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.getButton(phone.t('diary.photos.add')).click();
  await (await fileChooser).setFiles(files);
}

/** Adds up to eight different pictures to the open day, and waits until they are stored. */
export async function addPhotos(phone: Phone, count: number): Promise<void> {
  const expectedCount = (await listPhotos(phone)).length + count;
  await pickFiles(phone, await Promise.all(PICTURE_NAMES.slice(0, count).map(renderPictureFile)));
  await expect.poll(() => listPhotos(phone), { timeout: 30_000 }).toHaveLength(expectedCount);
  await expect(phone.getButton(phone.t('diary.photos.add'))).toBeEnabled();
}
