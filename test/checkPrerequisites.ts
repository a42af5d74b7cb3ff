import { assertServerReachable } from '../dev/databases';
import { runCommand } from '../server/runCommand';
import { findChromium } from './support/browser';

runCommand(async () => {
  await assertServerReachable();
  findChromium();
});
