import { randomUUID } from 'node:crypto';
import {
  ACCOUNT_STATUSES,
  normalizeSearchText,
  parseArea,
  type Address,
  type Change,
  type Payload,
  type WritableEntity,
} from '@lotline/core';
import { addDays, endOfDay, set, subDays } from 'date-fns';
import {
  DEMO_ACCESS_NOTES,
  DEMO_ACCOUNTS,
  DEMO_ACTIVITIES,
  DEMO_SOURCES,
  DEMO_TASK_TITLES,
} from './content';

export function getCyclicItem<T>(items: readonly T[], index: number): T {
  return items[index % items.length] as T;
}

/** Builds the changes that create the demo account at `index`, with its history. */
export function buildAccountChanges(index: number, address: Address, assigneeId: string): Change[] {
  const [name, status, contactName, role] = getCyclicItem(DEMO_ACCOUNTS, index);
  const [firstName = '', lastName] = contactName.split(' ');
  const now = Date.now();
  const getTimeDaysAgo = (dayCount: number) =>
    set(subDays(now, dayCount), {
      hours: 8 + ((index + dayCount * 3) % 10),
      minutes: (index * 17 + dayCount * 23) % 60,
    }).getTime();

  const changes: Change[] = [];
  function addRow<E extends WritableEntity>(entity: E, payload: Payload<E>, daysAgo = 90): string {
    const entityId = randomUUID();
    changes.push({
      id: randomUUID(),
      op: 'create',
      entity,
      entityId,
      payload,
      createdAt: getTimeDaysAgo(daysAgo),
    });
    return entityId;
  }

  const type = status === 'active' || status === 'inactive' ? 'customer' : 'lead';
  const notes = index % 3 === 0 ? `${firstName} prefers a text before we come.` : null;
  const accountId = addRow('account', {
    name,
    type,
    status,
    notes,
    address,
    source: getCyclicItem(DEMO_SOURCES, index),
  });
  const contactId = addRow('contact', {
    accountId,
    firstName,
    lastName,
    role,
    isPrimary: true,
    mobile: `(937) 555-01${String(index).padStart(2, '0')}`,
    email: `${normalizeSearchText(firstName)}@${normalizeSearchText(name)}.example`,
  });
  const jobsiteId = addRow('jobsite', {
    accountId,
    address,
    label: 'Main grounds',
    accessNotes: getCyclicItem(DEMO_ACCESS_NOTES, index),
    areaSqm: parseArea(String(0.25 * (1 + (index % 8))), 'acres'),
  });

  const activities = DEMO_ACTIVITIES.slice(
    0,
    status === 'lost' ? 3 : ACCOUNT_STATUSES.indexOf(status) + 1,
  );
  activities.forEach(([kind, bodies], activityIndex) => {
    const daysAgo = 1 + ((index * 7) % 23) + (activities.length - 1 - activityIndex) * 9;
    addRow(
      'activity',
      {
        accountId,
        kind,
        body: getCyclicItem(bodies, index),
        ...(kind === 'visit' ? { jobsiteId } : { contactId }),
      },
      daysAgo,
    );
  });

  if (index % 2 === 0) {
    addRow(
      'task',
      {
        accountId,
        assigneeId,
        title: getCyclicItem(DEMO_TASK_TITLES, index),
        dueAt: endOfDay(addDays(now, getCyclicItem([-2, 0, 1, 6, -4], index))).getTime(),
        priority: getCyclicItem(['high', 'normal', 'normal', 'low', 'normal'] as const, index),
        status: index % 5 === 4 ? 'done' : 'open',
      },
      5,
    );
  }
  return changes;
}
