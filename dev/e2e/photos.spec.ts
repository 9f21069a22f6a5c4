import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { addPhotos, listPhotos, pickFiles, renderPictureFile, toJpegFile } from './support/photos';
import { dragFingers } from './support/touch';

const DAY_PATH = '/day/2027-01-09';

const getCaptionField = (phone) => phone.page.getByRole('textbox', { name: 'Caption' });
const getImage = (phone, name) => phone.page.getByRole('img', { name });
const getImageWidth = async (phone) => (await getImage(phone, 'Photo 1').boundingBox()).width;

async function readStoredPhoto(phone) {
  await expect.poll(() => listPhotos(phone), { timeout: 60_000 }).toHaveLength(1);
  const [{ fileName }] = await listPhotos(phone);
  const bytes = await phone.page.evaluate(async (name) => {
    const uri = await window.galpi.services.diary.photos.resolvePhotoUri(name);
    return [...new Uint8Array(await (await fetch(uri)).arrayBuffer())];
  }, fileName);
  return sharp(Buffer.from(bytes));
}

function createImage(width, height, background) {
  return sharp({ create: { width, height, channels: 3, background } });
}

async function openViewer(phone, photoCount, name = 'Photo 1') {
  await phone.openApp(DAY_PATH);
  await addPhotos(phone, photoCount);
  await phone.getButton(name).click();
  await expect(getImage(phone, name)).toBeInViewport({ ratio: 0.9 });
}

/** Holds the database queue, so that an import stays on its first photo until it is resumed. */
async function pauseImport(phone) {
  await phone.getButton('Add photo').waitFor();
  const releaseQueue = await phone.page.evaluateHandle(() => {
    const { promise, resolve } = Promise.withResolvers();
    void window.galpi.services.context.database.read(() => promise);
    return resolve;
  });
  return () => releaseQueue.evaluate((release) => release());
}

test('several photos are added to today at once, with progress', async ({ phone }) => {
  const files = await Promise.all(['sunset', 'coffee'].map(renderPictureFile));
  const resumeImport = await pauseImport(phone);

  await pickFiles(phone, files);
  await expect(phone.page.getByRole('progressbar', { name: 'Adding photo 1 of 2' })).toBeVisible();
  await resumeImport();

  await expect(phone.getButton(/^Photo \d$/)).toHaveCount(2);
  expect(await listPhotos(phone)).toMatchObject([{ date: '2027-01-11' }, { date: '2027-01-11' }]);
});

test('a photo has a rotation tag and GPS tags, and its original is then deleted: upright, no location, still there', async ({
  phone,
}, testInfo) => {
  // Stored with its black half on the left; orientation 6 turns that half to the top.
  const originalPath = testInfo.outputPath('tagged.jpg');
  const original = createImage(100, 100, 'black')
    .extend({ right: 100, background: 'white' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' } })
    .withMetadata({ orientation: 6 });
  writeFileSync(originalPath, await original.jpeg().toBuffer());
  expect(await sharp(readFileSync(originalPath)).metadata()).toMatchObject({ orientation: 6 });

  await pickFiles(phone, [originalPath]);
  await phone.getButton('Photo 1').waitFor();
  rmSync(originalPath);
  await phone.openApp();

  const stored = await readStoredPhoto(phone);
  const { width, height, exif } = await stored.metadata();
  const pixels = await stored.greyscale().raw().toBuffer();
  expect({ width, height, exif }).toEqual({ width: 100, height: 200, exif: undefined });
  expect([pixels.at(0), pixels.at(-1)]).toEqual([0, 255]);
  await expect(phone.getButton('Photo 1').locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    100,
  );
});

test('a large PNG is stored as a JPEG of 2,560 px', async ({ phone }) => {
  const buffer = await createImage(3200, 200, 'teal').png().toBuffer();

  await pickFiles(phone, [{ name: 'panorama.png', mimeType: 'image/png', buffer }]);

  const metadata = await (await readStoredPhoto(phone)).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 2560, height: 160 });
});

test('one unreadable picture is named, and the others are kept', async ({ phone }) => {
  const unreadable = toJpegFile('IMG_0412.jpg', Buffer.from('truncated'));

  await pickFiles(phone, [unreadable, await renderPictureFile('sunset')]);

  await expect(phone.page.getByRole('alert')).toContainText(
    /IMG_0412\.jpg couldn’t be read\..*The other photo was kept\./,
  );
  expect(await listPhotos(phone)).toHaveLength(1);
});

test('a failure after the day was left shows a toast that leads to it', async ({ phone }) => {
  const files = [await renderPictureFile('sunset'), toJpegFile('IMG_0412.jpg', Buffer.from('x'))];
  const resumeImport = await pauseImport(phone);
  await pickFiles(phone, files);
  await phone.openTab('records');
  await resumeImport();

  await phone.getButton('See why').click();

  await expect(phone.page.getByRole('alert')).toContainText('IMG_0412.jpg');
});

test('a thumbnail that was cut short gives way to the photo, and is rebuilt', async ({ phone }) => {
  await addPhotos(phone, 1);
  const [{ fileName }] = await listPhotos(phone);
  await phone.page.evaluate(async (path) => {
    await (await window.galpi.services.context.platform.files.openWriter(path)).close();
  }, `cache/thumbnails/initial/${fileName}`);
  const tileImage = phone.getButton('Photo 1').locator('img').last();

  await phone.openApp();
  await expect(tileImage).toHaveJSProperty('naturalWidth', 800);

  await phone.openApp();
  await expect(tileImage).toHaveJSProperty('naturalWidth', 512);
});

test('the viewer opens on the tapped photo, and a swipe shows the next', async ({ phone }) => {
  await openViewer(phone, 3, 'Photo 2');

  await dragFingers(phone, [360, 40]);

  await expect(phone.page.getByText('3 of 3')).toBeVisible();
  await expect(getImage(phone, 'Photo 3')).toBeInViewport({ ratio: 0.9 });
});

test('a pinch enlarges the photo', async ({ phone }) => {
  await openViewer(phone, 1);

  await dragFingers(phone, [170, 40], [220, 350]);

  await expect.poll(() => getImageWidth(phone)).toBeGreaterThan(600);
});

test('a double tap enlarges the photo, and another fits it again', async ({ phone }) => {
  await openViewer(phone, 1);

  await phone.page.mouse.dblclick(120, 360);
  await expect.poll(() => getImageWidth(phone)).toBe(975);

  await phone.page.mouse.dblclick(120, 360);
  await expect.poll(() => getImageWidth(phone)).toBe(390);
});

test('each caption stays with its own photo', async ({ phone }) => {
  await openViewer(phone, 2);

  await getCaptionField(phone).pressSequentially('The river');
  await phone.getButton('Next photo').click();
  await expect(getCaptionField(phone)).toHaveValue('');
  await getCaptionField(phone).pressSequentially('Flat white');
  await phone.getButton('Back').click();

  await expect(phone.getButton('Photo 1, The river')).toBeVisible();
  await expect(phone.getButton('Photo 2, Flat white')).toBeVisible();
});

test('deleting a photo shows the next one', async ({ phone }) => {
  await openViewer(phone, 3, 'Photo 2');
  const [first, , third] = await listPhotos(phone);

  await phone.getButton('Delete photo').click();
  await phone.getButton('Delete').click();

  await expect(phone.page.getByText('2 of 2')).toBeVisible();
  await expect(getImage(phone, 'Photo 2')).toBeInViewport({ ratio: 0.9 });
  expect(await listPhotos(phone)).toEqual([first, third]);
});

test('deleting the only photo returns to the day', async ({ phone }) => {
  await openViewer(phone, 1);

  await phone.getButton('Delete photo').click();
  await phone.getButton('Delete').click();

  await expect(phone.page).toHaveURL(DAY_PATH);
  await expect(phone.getButton('Photo 1')).toBeHidden();
});
