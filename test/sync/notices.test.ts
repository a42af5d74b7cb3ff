import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect } from 'vitest';
import { test } from '../support/engineTest';

describe('a lost edit', () => {
  async function loseEdit({ device, backend, teammate, accountId }) {
    backend.conflictingMember = teammate;
    await device.updateRow('account', accountId, { notes: 'My text' });
    await device.engine.requestSync();
    backend.conflictingMember = undefined;
  }

  test('rolls back to the teammate’s value', async ({ device, backend, teammate, accountId }) => {
    await loseEdit({ device, backend, teammate, accountId });
    expect(device.findRow('account', accountId).notes).toBe('Their text');
  });

  test('keeps both values across a restart', async ({ device, backend, teammate, accountId }) => {
    await loseEdit({ device, backend, teammate, accountId });
    await device.startEngine();
    expect(device.state.notices).toMatchObject([
      {
        kind: 'conflict',
        change: { payload: { notes: 'My text' } },
        theirValues: { notes: 'Their text' },
      },
    ]);
  });

  test('wins when it is retried', async ({ device, backend, teammate, accountId }) => {
    await loseEdit({ device, backend, teammate, accountId });
    await device.engine.retryNotice(device.state.notices[0]);
    await device.engine.requestSync();
    expect(backend.findRow('account', accountId).notes).toBe('My text');
    expect(device.state.notices).toEqual([]);
  });
});

test('an edit that replaces a teammate’s unseen text reports that text only', async ({
  device,
  backend,
  teammate,
  accountId,
}) => {
  backend.writeRow(teammate, 'update', 'account', accountId, {
    notes: 'Their text',
    status: 'quoted',
  });
  await sleep(20);
  await device.updateRow('account', accountId, { notes: 'My text', status: 'won' });
  await device.engine.requestSync();
  expect(device.state.notices.map(({ kind, theirValues }) => [kind, theirValues])).toEqual([
    ['overwrote', { notes: 'Their text' }],
  ]);
});

test('an offline edit of a deleted account keeps its text, and the account stays deleted', async ({
  device,
  backend,
  teammate,
  accountId,
}) => {
  device.failRequests();
  await device.updateRow('account', accountId, { notes: 'My text' });
  backend.writeRow(teammate, 'delete', 'account', accountId);
  await device.restoreConnection();
  expect(device.listRows('account')).toEqual([]);
  expect(device.state.notices).toMatchObject([
    { rowTitle: 'Oak Ridge HOA', change: { payload: { notes: 'My text' } } },
  ]);
});

describe('a rejected change', () => {
  /**
   * Queues a good change, a task for a member who is then deactivated, its comment, and a good
   * change.
   */
  async function rejectTask({ device, backend, teammate }) {
    device.failRequests();
    await device.createRow('account', { name: 'Before' });
    const taskId = await device.createRow('task', { title: 'Quote', assigneeId: teammate.id });
    await device.createRow('taskComment', { taskId, body: 'By Friday' });
    await device.createRow('account', { name: 'After' });
    backend.rows.indexRow('member', { ...teammate, active: false });
    await device.restoreConnection();
    return device.state.notices;
  }

  test('does not block the changes around it', async ({ device, backend, teammate }) => {
    const [notice] = await rejectTask({ device, backend, teammate });
    expect(backend.listLiveRows('account').map(({ name }) => name)).toEqual([
      'Oak Ridge HOA',
      'Before',
      'After',
    ]);
    expect(notice.message).toBe('manager is no longer on the team');
  });

  test('is grouped with the changes that depend on it', async ({ device, backend, teammate }) => {
    const [taskNotice, commentNotice] = await rejectTask({ device, backend, teammate });
    expect(commentNotice).toMatchObject({
      groupId: taskNotice.groupId,
      change: { payload: { body: 'By Friday' } },
    });
  });

  test('can be corrected and retried with its dependents', async ({
    device,
    backend,
    teammate,
  }) => {
    const [taskNotice, commentNotice] = await rejectTask({ device, backend, teammate });
    await device.engine.retryNotice(taskNotice, {
      ...taskNotice.change.payload,
      assigneeId: device.member.id,
    });
    await device.engine.retryNotice(commentNotice);
    await device.engine.requestSync();
    expect(backend.listLiveRows('taskComment')).toMatchObject([{ body: 'By Friday' }]);
    expect(device.state.notices).toEqual([]);
  });

  test('stays listed if its retry cannot be saved', async ({ device, backend, teammate }) => {
    const notices = await rejectTask({ device, backend, teammate });
    device.disk.isFull = true;
    await expect(device.engine.retryNotice(notices[0])).rejects.toThrow();
    expect(device.state.notices).toEqual(notices);
  });
});
