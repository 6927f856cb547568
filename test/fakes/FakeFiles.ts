import {mkdtempSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {pathToFileURL} from 'node:url';
import {createNodeFiles} from '../../dev/node/createNodeFiles';
import type {Files} from '../../src/types/device';

/** Real files and real HTTP, with scripted file dialogs. */
export class FakeFiles implements Files {
  readonly savedBackups: {name: string; text: string}[] = [];
  private readonly directory: string;
  private readonly nodeFiles: Files;
  private selectedUri: string | null = null;

  constructor(directory: string) {
    this.directory = directory;
    this.nodeFiles = createNodeFiles(directory);
  }

  download: Files['download'] = request => this.nodeFiles.download(request);

  copyFromUri: Files['copyFromUri'] = (uri, destination) =>
    this.nodeFiles.copyFromUri(uri, destination);

  getSize: Files['getSize'] = fileName => this.nodeFiles.getSize(fileName);

  readBytes: Files['readBytes'] = (fileName, offset, length) =>
    this.nodeFiles.readBytes(fileName, offset, length);

  listFileNames: Files['listFileNames'] = () => this.nodeFiles.listFileNames();

  deleteFile: Files['deleteFile'] = fileName =>
    this.nodeFiles.deleteFile(fileName);

  /** Reports a cancellation unless selectFile was called since the last pick. */
  pickFile: Files['pickFile'] = async destination => {
    const uri = this.selectedUri;
    this.selectedUri = null;
    return uri ? this.copyFromUri(uri, destination) : {status: 'canceled'};
  };

  saveBackup: Files['saveBackup'] = async (name, text) => {
    this.savedBackups.push({name, text});
    return 'saved';
  };

  /** Sets the result of the next pickFile call. */
  selectFile(displayName: string, content: string | Uint8Array) {
    this.selectedUri = this.createExternalFile(displayName, content);
  }

  /** Writes a file outside the app's directory and returns its URI. */
  createExternalFile(displayName: string, content: string | Uint8Array) {
    const directory = mkdtempSync(path.join(this.directory, 'external-'));
    const filePath = path.join(directory, displayName);
    writeFileSync(filePath, content);
    return pathToFileURL(filePath).href;
  }
}
