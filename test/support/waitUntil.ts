import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 20_000;

/** Polls until `getValue` returns a truthy value, and returns that value. */
export async function waitUntil(getValue) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(5);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${getValue}`);
}
