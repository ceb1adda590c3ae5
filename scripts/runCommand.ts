/** Runs the body of a command-line tool. A failure prints its message and exits with status 1. */
export function runCommand(executeCommand: () => Promise<void>): void {
  executeCommand().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
