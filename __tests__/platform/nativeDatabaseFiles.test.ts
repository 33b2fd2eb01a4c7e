import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { nativeDatabaseFiles } from '../../src/platform/native/nativeDatabaseFiles';
import { deleteAllFiles, DocumentDirectoryPath } from './support/mockNativeFs';

jest.mock('react-native-sqlite-storage', () => ({}));
jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/mockNativeFs'),
);

afterEach(deleteAllFiles);

test.each([[['asterism.db']], [['asterism.db', 'asterism.db-wal']]])(
  'finds %j in the database directory of Android',
  async names => {
    const directoryPath = join(DocumentDirectoryPath, '../databases');
    mkdirSync(directoryPath, { recursive: true });
    names.forEach(name => writeFileSync(join(directoryPath, name), 'clay'));

    const files = await nativeDatabaseFiles.listFiles();

    expect(files.map(file => file.name)).toEqual(names);
  },
);
