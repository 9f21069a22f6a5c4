import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageDecodeError } from '@/lib/ports/photos';

const nativePicker = { launchImageLibraryAsync: jest.fn(), getPendingResultAsync: jest.fn() };
const nativeManipulator = { manipulate: jest.fn() };
globalThis.expo.modules.ExponentImagePicker = nativePicker;
globalThis.expo.modules.ExpoImageManipulator = nativeManipulator;

// Loaded last, because each library looks up its native module on import.
const ports = require('.').createPhotoPorts();

describe('the picker', () => {
  const SELECTION = {
    canceled: false,
    assets: [
      { uri: 'file:///a.heic', fileName: 'IMG_1.HEIC', width: 4000, height: 3000 },
      { uri: 'file:///b.jpg', width: 0, height: 0 },
    ],
  };
  const EXPECTED_PHOTOS = [
    { uri: 'file:///a.heic', name: 'IMG_1.HEIC', pixelCount: 12_000_000 },
    { uri: 'file:///b.jpg', name: null, pixelCount: 0 },
  ];

  it('asks for several unprocessed images and returns them with their names', async () => {
    nativePicker.launchImageLibraryAsync.mockResolvedValue(SELECTION);

    expect(await ports.pickPhotos(50)).toEqual(EXPECTED_PHOTOS);
    expect(nativePicker.launchImageLibraryAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 50, quality: 1 }),
    );
  });

  it('returns no photo when it is cancelled', async () => {
    nativePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await ports.pickPhotos(50)).toEqual([]);
  });

  it('returns the selection that Android held', async () => {
    nativePicker.getPendingResultAsync.mockResolvedValue(SELECTION);

    expect(await ports.takePendingPhotos()).toEqual(EXPECTED_PHOTOS);
  });

  it('returns no photo when no selection is pending', async () => {
    nativePicker.getPendingResultAsync.mockResolvedValue(null);

    expect(await ports.takePendingPhotos()).toEqual([]);
  });

  it('rejects when the pending selection failed', async () => {
    nativePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_READ', message: '' });

    await expect(ports.takePendingPhotos()).rejects.toThrow('ERR_READ');
  });
});

describe('the encoder', () => {
  const encodeJpeg = (sourcePixelCount) =>
    ports.encodeJpeg('file:///a.heic', { maxEdge: 2560, quality: 0.85, sourcePixelCount });

  function mockDecodedImage(width, height) {
    const saveAsync = jest.fn(async () => ({ uri: 'file:///encoded.jpg' }));
    const image = { width, height, saveAsync, release: jest.fn() };
    const renderAsync = jest.fn(async () => image);
    const context = { resize: jest.fn(), renderAsync, release: jest.fn() };
    nativeManipulator.manipulate.mockReturnValue(context);
    return { image, context };
  }

  it.each([
    [4032, 3024, [{ width: 2560 }]],
    [3024, 4032, [{ height: 2560 }]],
    [2560, 1440, []],
  ])('resizes %i × %i with %j', async (width, height, expected) => {
    const { context } = mockDecodedImage(width, height);

    await encodeJpeg();

    expect(context.resize.mock.calls.flat()).toEqual(expected);
  });

  it('re-encodes a small image too, which drops its tags', async () => {
    const { image } = mockDecodedImage(640, 480);

    expect(await encodeJpeg()).toBe('file:///encoded.jpg');
    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
  });

  it('rejects an undecodable file with ImageDecodeError', async () => {
    mockDecodedImage(0, 0).context.renderAsync.mockRejectedValue(new Error('Loading failed'));

    await expect(encodeJpeg()).rejects.toBeInstanceOf(ImageDecodeError);
  });

  it('releases both bitmaps and the context when the write fails', async () => {
    const { image, context } = mockDecodedImage(4032, 3024);
    image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

    await expect(encodeJpeg()).rejects.toThrow('ENOSPC');

    expect(image.release).toHaveBeenCalledTimes(2);
    expect(context.release).toHaveBeenCalledTimes(1);
  });

  describe('with a 200 MP source', () => {
    const downsampledImage = { release: jest.fn() };

    beforeAll(async () => {
      mockDecodedImage(2560, 1920);
      jest.spyOn(Image, 'loadAsync').mockResolvedValue(downsampledImage);
      jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
      await encodeJpeg(200_000_000);
    });

    it('decodes at the target size', () => {
      expect(Image.loadAsync).toHaveBeenCalledWith('file:///a.heic', {
        maxWidth: 2560,
        maxHeight: 2560,
      });
      expect(nativeManipulator.manipulate).toHaveBeenLastCalledWith(downsampledImage);
    });

    it('releases the bitmap and clears the disk cache of the loader', () => {
      expect(downsampledImage.release).toHaveBeenCalled();
      expect(Image.clearDiskCache).toHaveBeenCalled();
    });
  });
});

describe('deleteTemporaryFile', () => {
  it('deletes the copy', async () => {
    const copy = new File(Paths.cache, 'copy.jpg');
    copy.create();

    await ports.deleteTemporaryFile(copy.uri);

    expect(copy.exists).toBe(false);
  });

  it('never deletes an original in the photo library', async () => {
    const original = new File('content://media/external/images/1');
    original.create({ intermediates: true });

    await ports.deleteTemporaryFile(original.uri);

    expect(original.exists).toBe(true);
  });
});
