import { expect } from 'vitest';
import { buildOpenApiDocument } from '../../dev/openapi/buildDocument';
import { OPERATIONS } from '../../dev/openapi/operations';
import { test } from '../support/apiTest';
import { createJpeg } from '../support/sampleFiles';

test('docs/openapi.json matches the schemas; update it with `npm run docs:api`', async () => {
  await expect(`${JSON.stringify(buildOpenApiDocument(), null, 2)}\n`).toMatchFileSnapshot(
    '../../docs/openapi.json',
  );
});

test.for(Object.keys(OPERATIONS))(
  'the server has the route %s',
  async (route, { manager, account }) => {
    const { body: attachment } = await manager.uploadFile(
      { accountId: account.id },
      await createJpeg(),
      'lawn.jpg',
    );
    const [method, path] = route
      .replace('{id}', route.includes('members') ? manager.member.id : attachment.id)
      .split(' ');
    expect((await manager.sendRequest(method.toUpperCase(), path)).status).not.toBe(404);
  },
);
