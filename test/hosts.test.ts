import { join } from 'node:path';
import { databaseContract } from './contracts/database';
import { filesContract } from './contracts/files';
import { meetsContract } from './contracts/jest';
import { nodeDatabase, nodeFiles, tempFolder } from './hosts';

describe('files in Node', () => meetsContract(filesContract, () => nodeFiles()));

describe('the database in Node', () =>
  meetsContract(databaseContract, () => nodeDatabase(join(tempFolder(), 'library.db'))));
