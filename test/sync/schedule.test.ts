import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { expect, vi } from 'vitest';
import { ResponseError } from '@/services/api/errors';
import { test } from '../support/engineTest';

const listTimerDelays = (device) => [...device.clock.timers].map(({ delayMs }) => delayMs);

async function failRepeatedly(device, failureCount) {
  device.backend.beforeRequest = () =>
    Promise.reject(new ResponseError(503, 'unavailable', 'Unavailable'));
  await device.createRow('task', { title: 'Quote' });
  await yieldToEventLoop();
  for (let retryCount = 1; retryCount < failureCount; retryCount++) await device.clock.fireTimers();
}

test.for([1, 50])(
  'after %i failures the queue drains without a further save',
  async (failureCount, { device, backend }) => {
    await failRepeatedly(device, failureCount);
    backend.beforeRequest = noop;
    await device.clock.fireTimers();
    expect(device.state).toMatchObject({ queue: [], notices: [], failure: undefined });
  },
);

test('attempts are counted across a restart', async ({ device }) => {
  await failRepeatedly(device, 3);
  await device.startEngine();
  expect(Object.values(device.state.attemptCounts)).toEqual([4]);
});

test.for([
  [1, 1000],
  [4, 8000],
  [20, 30_000],
])(
  'after %i failures the retry delay is between half of and %i ms',
  async ([failureCount, maxDelayMs], { device }) => {
    await failRepeatedly(device, failureCount);
    expect(listTimerDelays(device)).toEqual([
      expect.toSatisfy((delayMs) => delayMs >= maxDelayMs / 2 && delayMs <= maxDelayMs),
    ]);
  },
);

test('the foreground app polls every 15 seconds', ({ device }) => {
  expect(listTimerDelays(device)).toEqual([15_000]);
});

test('the background app stops polling', async ({ device }) => {
  await device.events.emitForegroundChange(false);
  await device.clock.fireTimers();
  expect(listTimerDelays(device)).toEqual([]);
});

test.for(['emitNetworkChange', 'emitForegroundChange'])(
  '%s(true) starts a sync',
  async (method, { device, backend, teammate, accountId }) => {
    backend.writeRow(teammate, 'update', 'account', accountId, { name: 'Renamed' });
    await device.events[method](true);
    expect(device.findRow('account', accountId).name).toBe('Renamed');
  },
);

test('requests during a sync are merged into one further sync', async ({ device, backend }) => {
  backend.beforeRequest = vi.fn();
  const releaseResponses = device.holdResponses('fetchPage');
  for (let eventCount = 0; eventCount < 5; eventCount++)
    await device.events.emitForegroundChange(true);
  expect(backend.beforeRequest).toHaveBeenCalledTimes(1);
  releaseResponses();
  await yieldToEventLoop();
  expect(backend.beforeRequest).toHaveBeenCalledTimes(2);
});
