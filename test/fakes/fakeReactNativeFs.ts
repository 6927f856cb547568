import {existsSync, mkdtempSync} from 'node:fs';
import fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** Builds a replacement for react-native-fs on a temporary app container. */
export function createFakeReactNativeFs() {
  const containerPath = mkdtempSync(join(tmpdir(), 'cueshelf-container-'));
  const documentsPath = join(containerPath, 'Documents');
  afterEach(() => fs.rm(documentsPath, {recursive: true, force: true}));
  afterAll(() => fs.rm(containerPath, {recursive: true}));

  return {
    DocumentDirectoryPath: documentsPath,
    copyFile: jest.fn(fs.copyFile),
    downloadFile: jest.fn(),
    exists: async (path: string) => existsSync(path),
    mkdir: jest.fn((path: string) => fs.mkdir(path, {recursive: true})),
    read: async (
      path: string,
      length: number,
      position: number,
      encoding: BufferEncoding,
    ) =>
      (await fs.readFile(path)).toString(encoding, position, position + length),
    readdir: fs.readdir,
    stat: fs.stat,
    stopDownload: jest.fn(),
    unlink: (path: string) => fs.rm(path, {recursive: true}),
    writeFile: fs.writeFile,
  };
}
