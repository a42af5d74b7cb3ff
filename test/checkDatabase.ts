import { assertServerReachable } from '../dev/databases';
import { runCommand } from '../server/runCommand';

runCommand(assertServerReachable);
