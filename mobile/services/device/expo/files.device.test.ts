import { File, Paths, UploadType } from 'expo-file-system';
import { files } from './files';

const location = { root: 'documents', path: 'server/member/uploads/1/Attachment.pdf' };
const transfer = {
  url: 'https://crm.example/attachments',
  headers: { Authorization: 'Bearer token' },
  onProgress: jest.fn(),
};

async function copyPickedFile() {
  const pickedFile = new File(Paths.cache, 'picked.pdf');
  pickedFile.write('content');
  await files.copyFile(pickedFile.uri, location);
  pickedFile.delete();
}

afterEach(() => files.deleteDirectory({ root: 'documents', path: 'server' }));

test('a copied file outlives the picker’s cache', async () => {
  await copyPickedFile();
  expect(await new File(await files.findFileUri(location)).text()).toBe('content');
});

test('deleting a directory removes its files', async () => {
  await copyPickedFile();
  await files.deleteDirectory({ root: 'documents', path: 'server/member/uploads' });
  expect(await files.findFileUri(location)).toBeUndefined();
});

test('an upload is multipart, with its fields and headers', async () => {
  const upload = jest
    .spyOn(File.prototype, 'upload')
    .mockResolvedValue({ status: 201, body: '{}' });
  await files.uploadFile({
    ...transfer,
    location,
    fields: { accountId: 'a' },
    mimeType: 'application/pdf',
  });
  expect(upload).toHaveBeenCalledWith(
    transfer.url,
    expect.objectContaining({
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: { accountId: 'a' },
      headers: transfer.headers,
    }),
  );
});

test('a complete download is moved to its location', async () => {
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file) => file.write('content'));
  await files.downloadFile({ ...transfer, location });
  expect(await new File(await files.findFileUri(location)).text()).toBe('content');
});

test('an interrupted download leaves no file at its location', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, file) => {
    file.write('cont');
    throw new Error('Connection reset');
  });
  await expect(files.downloadFile({ ...transfer, location })).rejects.toThrow('Connection reset');
  expect(await files.findFileUri(location)).toBeUndefined();
});
