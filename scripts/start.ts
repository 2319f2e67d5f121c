import { parseArgs } from 'node:util';
import { main } from './main';
import { DIST } from './project';
import { buildWeb } from './web/build';
import { serveAtPort } from './web/server';

main(async () => {
  const { values } = parseArgs({ options: { dev: { type: 'boolean' } } });
  await buildWeb({ minify: !values.dev });
  await serveAtPort(DIST);
});
