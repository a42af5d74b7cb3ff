import { expect } from 'vitest';
import { test } from '../support/apiTest';

// Devices hold values exactly like these. A new format must migrate them; never edit them here.
const VERSION_1_VALUES = {
  'queue/9':
    '{"version":1,"item":{"id":"00000000-0000-4000-8000-000000000001","entity":"account","entityId":"00000000-0000-4000-8000-00000000000a","op":"create","payload":{"name":"Queued"},"createdAt":1700000000000}}',
  'queue/10':
    '{"version":1,"item":{"id":"00000000-0000-4000-8000-000000000002","entity":"account","entityId":"00000000-0000-4000-8000-00000000000a","op":"update","payload":{"notes":"Gate"},"createdAt":1700000000001,"baseSyncedAt":0}}',
  'notices/1':
    '{"version":1,"item":{"kind":"rejected","id":"n","groupId":"n","message":"Refused","change":{"id":"n","entity":"task","entityId":"t","op":"create","payload":{"title":"Quote"},"createdAt":1700000000000}}}',
  'uploads/1':
    '{"version":1,"item":{"id":"u","accountId":"a","fileName":"lawn.jpg","mimeType":"image/jpeg","createdAt":1700000000000,"failureCount":4,"hasFailed":true}}',
};

test.beforeEach(async ({ server, member, app }) => {
  for (const [key, value] of Object.entries(VERSION_1_VALUES)) {
    app.disk.values.set(
      `lotline/${encodeURIComponent(server.url)}/${member.member.id}/${key}`,
      value,
    );
  }
  await app.startApp();
  await app.engine.requestSync();
});

test('a version 1 queue is sent in order', async ({ member }) => {
  expect(await member.fetchRow('00000000-0000-4000-8000-00000000000a')).toMatchObject({
    name: 'Queued',
    notes: 'Gate',
  });
});

test('version 1 notices load', ({ app }) => {
  expect(app.state.notices).toMatchObject([{ change: { payload: { title: 'Quote' } } }]);
});

test('version 1 uploads load', ({ app }) => {
  expect(app.session.services.uploader.store.getState().uploads).toMatchObject([
    { fileName: 'lawn.jpg' },
  ]);
});
