import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { CACHE, runTool } from '../project';
import type { Outcome, Step } from './step';

/** Runs a test runner that leaves a JSON report. One that fails outside any test counts one failure. */
function suite<Report>(
  name: string,
  run: (reportFile: string) => Promise<unknown>,
  count: (report: Report) => Outcome,
): Step {
  const reportFile = join(CACHE, `${name}.json`);
  const read = (): Outcome => count(JSON.parse(readFileSync(reportFile, 'utf8')) as Report);
  return {
    name,
    async run() {
      mkdirSync(CACHE, { recursive: true });
      rmSync(reportFile, { force: true });
      try {
        await run(reportFile);
        return read();
      } catch (error) {
        if (!existsSync(reportFile)) throw error;
        const { passed, failed } = read();
        return { passed, failed: Math.max(1, failed), details: (error as Error).message };
      }
    },
  };
}

const workers = Math.max(1, Math.floor(availableParallelism() / 2));

export const jest = suite<{ numPassedTests: number; numFailedTests: number }>(
  'Jest',
  (file) => runTool('jest', ['--ci', `--maxWorkers=${workers}`, '--json', `--outputFile=${file}`]),
  (report) => ({ passed: report.numPassedTests, failed: report.numFailedTests }),
);

export const playwright = suite<{ stats: { expected: number; unexpected: number } }>(
  'Playwright',
  (file) =>
    runTool(
      'playwright',
      ['test', '--forbid-only', `--workers=${workers}`, '--reporter=dot,json'],
      {
        env: { ...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: file },
      },
    ),
  ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected }),
);
