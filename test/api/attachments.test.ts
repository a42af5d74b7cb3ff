import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { noop } from 'es-toolkit';
import sharp from 'sharp';
import { expect } from 'vitest';
import { test } from '../support/apiTest';
import { createJpeg, createPdf } from '../support/sampleFiles';
import { waitUntil } from '../support/waitUntil';

const MAX_FILE_BYTES = 25 * 1024 * 1024;

const listIncomingFiles = (server) => readdirSync(path.join(server.storageDirectory, 'incoming'));
const isStored = (server, { storageKey }) =>
  existsSync(path.join(server.storageDirectory, storageKey));
const uploadPdf = (client, account, fields = {}, bytes = createPdf()) =>
  client.uploadFile({ accountId: account.id, ...fields }, bytes, 'quote.pdf');

test('a teammate pulls the row and downloads the same bytes', async ({
  manager,
  member,
  account,
}) => {
  const { status, body } = await uploadPdf(manager, account);
  expect(status).toBe(201);
  expect(await member.fetchRow(body.id)).toMatchObject({
    mimeType: 'application/pdf',
    sizeBytes: 1000,
    uploadState: 'uploaded',
    uploadedBy: manager.member.id,
  });
  expect(await member.requestBody('GET', `/attachments/${body.id}/file`)).toEqual(createPdf());
});

test('a retry with the same id leaves one row and one file', async ({
  server,
  manager,
  account,
}) => {
  const id = randomUUID();
  const first = await uploadPdf(manager, account, { id });
  expect(await uploadPdf(manager, account, { id })).toMatchObject({
    status: 200,
    body: first.body,
  });
  expect([
    ...readdirSync(path.join(server.storageDirectory, account.companyId)),
    ...listIncomingFiles(server),
  ]).toEqual([id]);
});

test('a file of exactly 25 MB is accepted', async ({ manager, account }) => {
  expect((await uploadPdf(manager, account, {}, createPdf(MAX_FILE_BYTES))).status).toBe(201);
});

test('a larger file gets 413 and leaves nothing', async ({ server, manager, account }) => {
  const response = await uploadPdf(manager, account, {}, createPdf(MAX_FILE_BYTES + 1));
  expect(response).toMatchObject({ status: 413, body: { message: 'File too large (max 25 MB)' } });
  expect(listIncomingFiles(server)).toEqual([]);
});

test.for([
  ['photo.jpg', '<svg xmlns="http://www.w3.org/2000/svg"/>'],
  ['quote.pdf', '<!doctype html><p>Hello</p>'],
  ['letter.doc', 'MZ executable'],
  ['empty.pdf', ''],
])(
  '%s with other content gets 415 and leaves nothing',
  async ([fileName, content], { server, manager, account }) => {
    expect((await manager.uploadFile({ accountId: account.id }, content, fileName)).status).toBe(
      415,
    );
    expect(listIncomingFiles(server)).toEqual([]);
  },
);

test('a Word 97 document is accepted', async ({ manager, account }) => {
  const bytes = Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(600)]);
  expect(
    (await manager.uploadFile({ accountId: account.id }, bytes, 'Letter.DOC')).body.mimeType,
  ).toBe('application/msword');
});

test('an interrupted upload leaves nothing', async ({ server, manager }) => {
  const headers = {
    authorization: `Bearer ${manager.token}`,
    'content-type': 'multipart/form-data; boundary=b',
  };
  const upload = request(`${server.url}/attachments`, { method: 'POST', headers }).on(
    'error',
    noop,
  );
  upload.write('--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  upload.write(createPdf(100_000));
  await waitUntil(() => listIncomingFiles(server).length === 1);
  upload.destroy();
  await expect.poll(() => listIncomingFiles(server)).toEqual([]);
});

test('a thumbnail is small and upright', async ({ manager, account }) => {
  const { body } = await manager.uploadFile(
    { accountId: account.id },
    await createJpeg({ orientation: 6 }),
    'lawn.jpg',
  );
  const thumbnail = await manager.requestBody('GET', `/attachments/${body.id}/thumbnail`);
  expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 300, height: 400 });
});

test('a non-Latin name survives upload, rename and download', async ({ manager, account }) => {
  const { body } = await manager.uploadFile(
    { accountId: account.id },
    createPdf(),
    'Peña 見積.pdf',
  );
  expect(body.fileName).toBe('Peña 見積.pdf');
  await manager.requestBody('PATCH', `/attachments/${body.id}`, { fileName: 'Смета é.pdf' });
  const { headers } = await manager.sendRequest('GET', `/attachments/${body.id}/file`);
  expect(headers.get('content-disposition')).toContain(
    `filename*=UTF-8''${encodeURIComponent('Смета é.pdf')}`,
  );
});

test.for([
  ['DELETE', (client, { id }) => client.requestBody('DELETE', `/attachments/${id}`)],
  ['a change', (client, { id }) => client.pushChange('delete', 'attachment', id)],
  [
    'deleting its account',
    (client, { accountId }) => client.pushChange('delete', 'account', accountId),
  ],
])(
  'a file is removed from storage by %s',
  async ([, deleteAttachment], { server, manager, account }) => {
    const { body } = await uploadPdf(manager, account);
    expect(isStored(server, body)).toBe(true);
    await deleteAttachment(manager, body);
    await expect.poll(() => isStored(server, body)).toBe(false);
  },
);
