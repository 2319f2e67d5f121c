/** Runs a script's work. A failure ends the process with its message and no stack. */
export function main(work: () => Promise<unknown>): void {
  work().catch((error: unknown) => {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  });
}
