export interface Outcome {
  passed: number;
  failed: number;
  /** What to show of the failures. */
  details?: string;
}

export interface Step {
  name: string;
  run(): Promise<Outcome>;
}

/** A step that counts as one check, and fails by throwing. */
export function oneCheck(name: string, work: () => Promise<unknown>): Step {
  return { name, run: () => work().then(() => ({ passed: 1, failed: 0 })) };
}

async function report(step: Step): Promise<Outcome> {
  const start = performance.now();
  const outcome = await step.run().catch((error: unknown): Outcome => ({
    passed: 0,
    failed: 1,
    details: error instanceof Error ? error.message : String(error),
  }));
  const seconds = Math.round((performance.now() - start) / 1000);
  const count = outcome.passed + outcome.failed;
  const facts = count > 1 ? `${count} tests, ${seconds} s` : `${seconds} s`;
  console.log(`${outcome.failed ? 'FAIL' : 'ok  '} ${step.name} (${facts})`);
  if (outcome.failed) console.log(outcome.details);
  return outcome;
}

/** Runs every step, `lanes` at a time and in the order given, and prints the totals last. */
export async function runSteps(steps: Step[], lanes: number): Promise<void> {
  const waiting = steps.values();
  const total = { passed: 0, failed: 0 };
  async function lane(): Promise<void> {
    for (const step of waiting) {
      const { passed, failed } = await report(step);
      total.passed += passed;
      total.failed += failed;
    }
  }
  await Promise.all(Array.from({ length: lanes }, lane));
  console.log(`\n${total.passed} passed, ${total.failed} failed`);
  process.exitCode = total.failed ? 1 : 0;
}
