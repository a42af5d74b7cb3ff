import { randomUUID } from 'node:crypto';
import { ACCOUNT_STATUSES, ACTIVITY_KINDS } from '@lotline/core';

let markerCount = 0;

/** Every text in the simulation is unique, so it identifies the save that wrote it. */
function createMarker() {
  return `marker ${String(++markerCount).padStart(9, '0')}`;
}

export function isMarker(value) {
  return typeof value === 'string' && value.startsWith('marker ');
}

const pickChild = ({ replica, pickItem }, entity, accountId) =>
  (accountId && pickItem([null, ...replica.listChildren(entity, accountId)])?.id) ?? null;

function buildCreate(entity, parentEntity, buildPayload) {
  return (context) => {
    const parent = parentEntity && context.pickRow(parentEntity);
    if (parentEntity && !parent) return undefined;
    return {
      op: 'create',
      entity,
      entityId: randomUUID(),
      payload: buildPayload(context, parent?.id),
    };
  };
}

function buildUpdate(entity, buildPayload, op = 'update') {
  return (context) => {
    const row = context.pickRow(entity);
    return (
      row && {
        op,
        entity,
        entityId: row.id,
        baseSyncedAt: row.syncedAt,
        payload: buildPayload(context, row),
      }
    );
  };
}

const buildDelete = (entity) => buildUpdate(entity, () => ({}), 'delete');

/** Each function builds a draft from the rows that one device shows, if it shows a suitable one. */
export const EDITS = {
  createLead: buildCreate('account', null, () => ({ name: createMarker() })),
  createCustomer: buildCreate('account', null, () => ({ name: createMarker(), type: 'customer' })),
  editNotes: buildUpdate('account', () => ({ notes: createMarker() })),
  editAccount: buildUpdate('account', () => ({
    source: createMarker(),
    notes: createMarker(),
    address: { city: createMarker() },
  })),
  setStatus: buildUpdate('account', ({ pickItem }) => ({ status: pickItem(ACCOUNT_STATUSES) })),
  convertLead: buildUpdate('account', () => ({ type: 'customer', status: 'active' })),
  changeOwner: buildUpdate('account', ({ pickRow }, account) => ({
    ownerId: pickRow('member')?.id ?? account.ownerId,
  })),
  deleteAccount: buildDelete('account'),

  createContact: buildCreate('contact', 'account', ({ pickItem }, accountId) => ({
    accountId,
    firstName: createMarker(),
    phone: createMarker(),
    mobile: createMarker(),
    isPrimary: pickItem([true, false]),
  })),
  makePrimary: buildUpdate('contact', () => ({ isPrimary: true, role: createMarker() })),
  clearPhone: buildUpdate('contact', ({ pickItem }) => ({ [pickItem(['phone', 'mobile'])]: null })),
  deleteContact: buildDelete('contact'),

  createJobsite: buildCreate('jobsite', 'account', (_context, accountId) => ({
    accountId,
    label: createMarker(),
  })),
  editJobsite: buildUpdate('jobsite', () => ({ accessNotes: createMarker() })),
  deleteJobsite: buildDelete('jobsite'),

  logActivity: buildCreate('activity', 'account', (context, accountId) => ({
    accountId,
    kind: context.pickItem(ACTIVITY_KINDS),
    body: createMarker(),
    contactId: pickChild(context, 'contact', accountId),
    jobsiteId: pickChild(context, 'jobsite', accountId),
  })),
  editActivity: buildUpdate('activity', () => ({ body: createMarker() })),
  deleteActivity: buildDelete('activity'),

  createTask: buildCreate('task', 'member', (context, assigneeId) => {
    const accountId = context.pickRow('account')?.id ?? null;
    return {
      assigneeId,
      accountId,
      jobsiteId: pickChild(context, 'jobsite', accountId),
      title: createMarker(),
    };
  }),
  editTask: buildUpdate('task', ({ pickRow }, task) => ({
    description: createMarker(),
    assigneeId: pickRow('member')?.id ?? task.assigneeId,
  })),
  toggleTask: buildUpdate('task', (_context, task) => ({
    status: task.status === 'open' ? 'done' : 'open',
  })),
  moveTask: buildUpdate('task', ({ pickRow }) => ({
    accountId: pickRow('account')?.id ?? null,
    jobsiteId: null,
  })),
  addComment: buildCreate('taskComment', 'task', (_context, taskId) => ({
    taskId,
    body: createMarker(),
  })),
  deleteTask: buildDelete('task'),
};
