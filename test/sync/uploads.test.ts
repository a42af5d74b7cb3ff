import { expect, vi } from 'vitest';
import { test } from '../support/apiTest';
import { createJpeg } from '../support/sampleFiles';
import { waitUntil } from '../support/waitUntil';

const SERVER_ERROR = {
  status: 503,
  body: JSON.stringify({ code: 'unavailable', message: 'Unavailable' }),
};

const getUploader = (app) => app.session.services.uploader;
const listUploads = (app) => getUploader(app).store.getState().uploads;
const listServerFiles = async (client) => (await client.pullRows()).rows.attachments ?? [];

async function addPhoto(app, accountId) {
  const uri = app.files.getUri({ root: 'cache', path: 'picker/photo.jpg' });
  app.files.bytesByUri.set(uri, await createJpeg());
  await getUploader(app).addUpload(
    { uri, fileName: 'Peña 庭.jpg', mimeType: 'image/jpeg' },
    { accountId },
  );
}

/** Fires timers, as the passing of time would, until `isDone` returns true. */
function runTimersUntil(app, isDone) {
  return waitUntil(async () => {
    if (!getUploader(app).store.getState().progress) await app.clock.fireTimers();
    return isDone();
  });
}

test('a photo on a lead made offline uploads by itself after a restart', async ({
  app,
  manager,
}) => {
  app.failRequests();
  const accountId = await app.createLead('Offline lead');
  await addPhoto(app, accountId);
  app.restoreConnection();
  await app.startApp();
  await expect
    .poll(() => listServerFiles(manager))
    .toMatchObject([{ accountId, fileName: 'Peña 庭.jpg' }]);
});

test('a photo uploads after the app’s directory moves and the cache is emptied', async ({
  app,
  manager,
  account,
}) => {
  app.failRequests();
  await addPhoto(app, account.id);
  await app.files.deleteDirectory({ root: 'cache', path: '' });
  app.files.bytesByUri = new Map(
    [...app.files.bytesByUri].map(([uri, bytes]) => [uri.replace('/first/', '/moved/'), bytes]),
  );
  app.files.containerId = 'moved';
  app.restoreConnection();
  await app.startApp();
  await expect.poll(() => listServerFiles(manager)).toHaveLength(1);
});

test('after an upload only the thumbnail stays on the device', async ({ app, account }) => {
  await addPhoto(app, account.id);
  const listDocumentUris = () =>
    [...app.files.bytesByUri.keys()].filter((uri) => uri.includes('/documents/'));
  await expect.poll(listDocumentUris).toEqual([expect.stringContaining('/thumbnails/')]);
});

test('an upload whose response is lost makes one attachment', async ({ app, manager, account }) => {
  const uploadFile = app.files.uploadFile.bind(app.files);
  vi.spyOn(app.files, 'uploadFile').mockImplementationOnce((request) =>
    uploadFile(request).then(() => Promise.reject(new Error('reset'))),
  );
  await addPhoto(app, account.id);
  await runTimersUntil(app, () => listUploads(app).length === 0);
  expect(await listServerFiles(manager)).toHaveLength(1);
});

test('an upload fails after 3 retries', async ({ app, account }) => {
  const uploadFile = vi.spyOn(app.files, 'uploadFile').mockResolvedValue(SERVER_ERROR);
  await addPhoto(app, account.id);
  await runTimersUntil(app, () => listUploads(app)[0].hasFailed);
  await app.engine.requestSync();
  expect(uploadFile).toHaveBeenCalledTimes(4);
});

test('a failed upload can be retried by hand', async ({ app, manager, account }) => {
  const uploadFile = vi.spyOn(app.files, 'uploadFile').mockResolvedValue(SERVER_ERROR);
  await addPhoto(app, account.id);
  await runTimersUntil(app, () => listUploads(app)[0].hasFailed);
  uploadFile.mockRestore();
  await getUploader(app).retryUpload(listUploads(app)[0].id);
  await expect.poll(() => listServerFiles(manager)).toHaveLength(1);
});

test('losing the signal during an upload spends no retry', async ({ app, account }) => {
  const uploadFile = vi.spyOn(app.files, 'uploadFile').mockImplementation(async () => {
    app.failRequests();
    throw new Error('Network is unreachable');
  });
  await addPhoto(app, account.id);
  await waitUntil(
    () => uploadFile.mock.calls.length > 0 && !getUploader(app).store.getState().progress,
  );
  expect(listUploads(app)).toMatchObject([{ failureCount: 0 }]);
});

test.for([
  ['renameAttachment', { fileName: 'Renamed.jpg' }],
  ['deleteAttachment', { deletedAt: expect.any(String) }],
])(
  '%s during an upload is applied after it',
  async ([method, expectedRow], { app, manager, account }) => {
    const uploadFile = app.files.uploadFile.bind(app.files);
    vi.spyOn(app.files, 'uploadFile').mockImplementationOnce(async (request) => {
      await getUploader(app)[method](request.fields.id, 'Renamed.jpg');
      return uploadFile(request);
    });
    await addPhoto(app, account.id);
    await expect.poll(() => listServerFiles(manager)).toMatchObject([expectedRow]);
  },
);

test('a 401 signs out and spends no retry', async ({ app, account }) => {
  vi.spyOn(app.files, 'uploadFile').mockResolvedValue({ ...SERVER_ERROR, status: 401 });
  const { store } = getUploader(app);
  await addPhoto(app, account.id);
  await expect.poll(() => app.session.status).toBe('signedOut');
  expect(store.getState().uploads).toMatchObject([{ failureCount: 0 }]);
});

test('a stalled upload is aborted and spends a retry', async ({ app, account }) => {
  const uploadFile = vi
    .spyOn(app.files, 'uploadFile')
    .mockImplementation(
      ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  await addPhoto(app, account.id);
  await waitUntil(() => uploadFile.mock.calls.length > 0);
  await app.clock.fireTimers();
  await expect.poll(() => listUploads(app)).toMatchObject([{ failureCount: 1 }]);
});

test('a photo for a deleted account fails at once and keeps its file', async ({
  app,
  manager,
  account,
}) => {
  await manager.pushChange('delete', 'account', account.id);
  await addPhoto(app, account.id);
  await expect
    .poll(() => listUploads(app))
    .toMatchObject([{ hasFailed: true, refusal: 'Its account no longer exists' }]);
  expect(await app.session.services.downloads.getFileUri(listUploads(app)[0], 'file')).toContain(
    '/uploads/',
  );
});
