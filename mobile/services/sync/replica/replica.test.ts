import { describe, expect, test } from 'vitest';
import { Replica } from './replica';

const buildRow = (id, values) => ({ id, createdAt: 1, updatedAt: 1, syncedAt: 1, ...values });

function createReplica(rows) {
  const replica = new Replica(
    { id: 'member', companyId: 'company', role: 'manager' },
    { items: [] },
  );
  replica.putConfirmedRows(rows);
  return replica;
}

const listIds = (rows) => rows.map(({ id }) => id);

describe('account search', () => {
  const rows = {
    account: [
      buildRow('pena', {
        name: 'Peña Roofing',
        address: { line1: '12 Maple St.', city: 'Winston-Salem' },
      }),
      buildRow('obrien', { name: 'O’Brien Lawn' }),
    ],
    contact: [
      buildRow('contact', {
        accountId: 'obrien',
        firstName: 'Zoë',
        lastName: 'Łukasz',
        email: 'zoe@lawn.example',
        mobile: '(555) 010-0199',
      }),
    ],
    jobsite: [
      buildRow('jobsite', {
        accountId: 'obrien',
        label: 'Clubhouse',
        address: { line1: '9 Quarry Rd', city: '東京' },
      }),
    ],
  };

  test.for([
    ['pena', ['pena']],
    ['obrien', ['obrien']],
    ["O'BRIEN", ['obrien']],
    ['roofing peña', ['pena']],
    ['winston salem', ['pena']],
    ['12 maple st', ['pena']],
    ['zoe lukasz', ['obrien']],
    ['zoe@lawn.example', ['obrien']],
    ['010-0199', ['obrien']],
    ['+1 555 010 0199', ['obrien']],
    ['quarry', ['obrien']],
    ['東京', ['obrien']],
    ['  ', ['obrien', 'pena']],
    ['pena lawn', []],
  ])('%j finds %j', ([query, expectedIds]) => {
    expect(listIds(createReplica(rows).accountSearch.findAccounts(query))).toEqual(expectedIds);
  });

  test('a deleted contact no longer matches', () => {
    const replica = createReplica(rows);
    replica.accountSearch.findAccounts('zoe');
    replica.putConfirmedRows({ contact: [buildRow('contact', { deletedAt: 2, syncedAt: 2 })] });
    expect(replica.accountSearch.findAccounts('zoe')).toEqual([]);
  });
});

test('tasks sort by due date, then undated, then done', () => {
  const task = [
    buildRow('done', { dueAt: 1, completedAt: 5 }),
    buildRow('undated'),
    buildRow('later', { dueAt: 20 }),
    buildRow('sooner', { dueAt: 10 }),
  ];
  expect(listIds(createReplica({ task }).listRows('task'))).toEqual([
    'sooner',
    'later',
    'undated',
    'done',
  ]);
});

test('a row with an earlier syncedAt does not replace a later one', () => {
  const replica = createReplica({
    account: [buildRow('a', { name: 'New', syncedAt: 2 }), buildRow('a', { name: 'Old' })],
  });
  expect(replica.findRow('account', 'a').name).toBe('New');
});

test('a moved task leaves its previous account’s list', () => {
  const replica = createReplica({ task: [buildRow('task', { accountId: 'a' })] });
  replica.listChildren('task', 'a');
  replica.putConfirmedRows({ task: [buildRow('task', { accountId: 'b', syncedAt: 2 })] });
  expect(['a', 'b'].map((accountId) => listIds(replica.listChildren('task', accountId)))).toEqual([
    [],
    ['task'],
  ]);
});

test('a list keeps its identity when another account’s rows change', () => {
  const replica = createReplica({ task: [buildRow('first', { accountId: 'a' })] });
  const tasks = replica.listChildren('task', 'a');
  replica.putConfirmedRows({ task: [buildRow('second', { accountId: 'b' })] });
  expect(replica.listChildren('task', 'a')).toBe(tasks);
});
