import { StartError } from './config';
import { startBackend } from './start';

function log(line: string): void {
  console.log(`${new Date().toISOString()} ${line}`);
}

startBackend(process.env, log).then(
  (backend) => {
    log(`Suggestions are served at ${backend.url}`);
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void backend.close());
  },
  (error: unknown) => {
    if (!(error instanceof StartError)) throw error;
    console.error(`The suggestion backend cannot start. ${error.message}`);
    process.exitCode = 1;
  },
);
