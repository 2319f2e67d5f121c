import { parseArgs } from 'node:util';
import { main } from './main';
import { buildWeb } from './web/build';

main(async () => {
  const { values } = parseArgs({ options: { dev: { type: 'boolean' } } });
  await buildWeb({ minify: !values.dev });
});
