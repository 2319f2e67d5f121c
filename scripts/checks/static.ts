import { runTool } from '../project';
import { oneCheck, type Step } from './step';

export const staticChecks: Step[] = [
  oneCheck('ESLint', () => runTool('eslint', ['--max-warnings=0'])),
  oneCheck('TypeScript', () => runTool('tsc', [])),
  oneCheck('Layers', () => runTool('depcruise', ['src', 'server'])),
  oneCheck('Prettier', () => runTool('prettier', ['--check', '--cache', '.'])),
];
