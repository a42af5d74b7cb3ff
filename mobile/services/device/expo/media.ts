import { ALLOWED_MIME_TYPES } from '@lotline/core';
import { format } from 'date-fns/format';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { PermissionDeniedError, type Media, type PickedFile } from '../ports';

function describePhoto(
  { uri, mimeType }: ImagePicker.ImagePickerAsset,
  fileName?: string | null,
): PickedFile {
  return {
    uri,
    fileName: fileName ?? `Photo ${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}.jpg`,
    mimeType: mimeType ?? 'image/jpeg',
    sizeBytes: new File(uri).size,
  };
}

async function takePhoto(): Promise<PickedFile[]> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new PermissionDeniedError('camera');
  const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
  // The camera's own file name is a random id.
  return (assets ?? []).map((asset) => describePhoto(asset));
}

async function pickPhotos(): Promise<PickedFile[]> {
  // Android's photo picker needs no permission, and the app's manifest declares none for storage.
  if (Platform.OS === 'ios') {
    const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
    if (!granted) throw new PermissionDeniedError('library');
  }
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
  });
  return (assets ?? []).map((asset) => describePhoto(asset, asset.fileName));
}

async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({
    type: [...ALLOWED_MIME_TYPES],
    multiple: true,
    copyToCacheDirectory: true,
  });
  return (assets ?? []).map(({ uri, name, mimeType = '' }) => ({
    uri,
    fileName: name,
    mimeType,
    sizeBytes: new File(uri).size,
  }));
}

const PICKERS = { camera: takePhoto, library: pickPhotos, documents: pickDocuments };

export const media: Media = {
  pickFiles: (source) => PICKERS[source](),

  async convertPhoto(uri, maxEdgePixels) {
    const context = ImageManipulator.manipulate(uri);
    const nativeObjects: { release(): void }[] = [context];
    try {
      // Loading applies the EXIF rotation, so these dimensions are upright. The picker's may not
      // be.
      const original = await context.renderAsync();
      nativeObjects.push(original);
      if (Math.max(original.width, original.height) > maxEdgePixels) {
        context.resize(
          original.width >= original.height ? { width: maxEdgePixels } : { height: maxEdgePixels },
        );
      }
      const resized = await context.renderAsync();
      nativeObjects.push(resized);
      const saved = await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
      return { uri: saved.uri, sizeBytes: new File(saved.uri).size };
    } finally {
      // A decoded photo holds tens of megabytes that the garbage collector does not see.
      for (const nativeObject of nativeObjects) nativeObject.release();
    }
  },

  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
};
