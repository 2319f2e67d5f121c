const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** Gives the run one folder for all temporary files, and removes it at the end. */
module.exports = () => {
  const folder = mkdtempSync(join(tmpdir(), 'studio-tests-'));
  process.env.TEST_TEMP = folder;
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
};
