import { endOfDay } from 'date-fns/endOfDay';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { getTaskGroup } from './task';

afterEach(() => vi.unstubAllEnvs());

describe.for([
  ['America/Los_Angeles', '-08:00'],
  ['Pacific/Auckland', '+13:00'],
])('a task due on 8 January in %s', ([timeZone, offset]) => {
  test.for([
    ['2027-01-07T23:58', 'upcoming'],
    ['2027-01-08T00:01', 'today'],
    ['2027-01-08T23:58', 'today'],
    ['2027-01-09T00:00', 'overdue'],
  ])('at %s is %s', ([localTime, expectedGroup]) => {
    vi.stubEnv('TZ', timeZone);
    const task = { status: 'open', dueAt: endOfDay(new Date(2027, 0, 8)).getTime() };
    expect(getTaskGroup(task, Date.parse(localTime + offset))).toBe(expectedGroup);
  });
});

test('a done task is not overdue', () => {
  expect(getTaskGroup({ status: 'done', dueAt: 0 }, 1000)).toBe('done');
});

test('an undated task is upcoming', () => {
  expect(getTaskGroup({ status: 'open' }, 1000)).toBe('upcoming');
});
