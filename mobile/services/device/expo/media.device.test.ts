import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import { PermissionDeniedError } from '../ports';
import { media } from './media';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 1234 })) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockDecodedImage(dimensions) {
  const image = {
    ...dimensions,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/converted.jpg' })),
  };
  const context = { renderAsync: async () => image, resize: jest.fn(), release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

test('a denied camera permission rejects without opening the camera', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(media.pickFiles('camera')).rejects.toBeInstanceOf(PermissionDeniedError);
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a camera photo is named by its time', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/a.jpg', fileName: 'a.jpg' }],
  });
  expect(await media.pickFiles('camera')).toMatchObject([
    { fileName: expect.stringMatching(/^Photo \d{4}-.*\.jpg$/), sizeBytes: 1234 },
  ]);
});

test('the photo library needs a permission only on iOS', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  const [{ status }] = await Promise.allSettled([media.pickFiles('library')]);
  expect(status).toBe(Platform.select({ ios: 'rejected', android: 'fulfilled' }));
});

test('a document is measured on disk, because a provider may report no size', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: 'file:///cache/a.pdf', name: 'Peña 見積.pdf' }],
  });
  expect(await media.pickFiles('documents')).toMatchObject([
    { fileName: 'Peña 見積.pdf', sizeBytes: 1234 },
  ]);
});

test.each([
  [{ width: 3000, height: 4000 }, [[{ height: 2048 }]]],
  [{ width: 4000, height: 3000 }, [[{ width: 2048 }]]],
  [{ width: 800, height: 600 }, []],
])('a photo that decodes as %j gets the resize calls %j', async (dimensions, expectedCalls) => {
  const { context } = mockDecodedImage(dimensions);
  await media.convertPhoto('file:///cache/a.jpg', 2048);
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('a HEIC photo is saved as a JPEG', async () => {
  const { image } = mockDecodedImage({ width: 800, height: 600 });
  await media.convertPhoto('file:///cache/a.heic', 2048);
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('a failed conversion releases its native memory', async () => {
  const { image, context } = mockDecodedImage({ width: 800, height: 600 });
  image.saveAsync.mockRejectedValue(new Error('No space left'));
  await expect(media.convertPhoto('file:///cache/a.jpg', 2048)).rejects.toThrow('No space left');
  expect(context.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalled();
});
