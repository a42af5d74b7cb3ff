/** Runs a command-line entry point. A failure prints one line and exits with status 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}

export function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    // `on`, not `once`: npm forwards the terminal's signal, so it arrives twice.
    process.on('SIGINT', () => resolve()).on('SIGTERM', () => resolve());
  });
}
