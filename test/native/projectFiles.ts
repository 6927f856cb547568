import {readFileSync} from 'node:fs';
import {join} from 'node:path';

export function resolveProjectPath(path: string): string {
  return join(__dirname, '../..', path);
}

export function readProjectFile(path: string): string {
  return readFileSync(resolveProjectPath(path), 'utf8');
}
