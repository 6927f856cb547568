import {
  copyFile,
  DocumentDirectoryPath,
  stat,
} from '@dr.pogodin/react-native-fs';
import CueshelfDevice from 'cueshelf-device';
import {Platform} from 'react-native';
import type {CopyResult} from '../../types/device';
import {deleteIfExists} from './privateDirectory';

const IOS_URI_PREFIX = 'file://';
const ANDROID_URI_PREFIX = 'content://';

interface CopyRequest {
  uri: string;
  destinationPath: string;
  maxBytes: number;
}

async function copyWithinLimit(
  source: string,
  {uri, destinationPath, maxBytes}: CopyRequest,
): Promise<CopyResult> {
  const {name = '', byteCount = 0} = await CueshelfDevice.getDocumentInfo(uri);
  if (byteCount > maxBytes) {
    return {status: 'tooLarge'};
  }
  let isCopied = false;
  try {
    await copyFile(source, destinationPath);
    // An Android provider can omit or misreport byteCount.
    isCopied = (await stat(destinationPath)).size <= maxBytes;
  } finally {
    if (!isCopied) {
      await deleteIfExists(destinationPath);
    }
  }
  return isCopied
    ? {status: 'copied', displayName: name}
    : {status: 'tooLarge'};
}

/** iOS names the container both with and without the prefix /private. */
function isInAppContainer(path: string): boolean {
  return path.includes(DocumentDirectoryPath.replace(/Documents$/, ''));
}

/** iOS passes a temporary copy in the app's container, which the app must delete. */
async function moveTemporaryCopy(request: CopyRequest): Promise<CopyResult> {
  // react-native-fs does not percent-decode file URIs.
  const path = decodeURIComponent(request.uri.slice(IOS_URI_PREFIX.length));
  try {
    return await copyWithinLimit(path, request);
  } finally {
    if (isInAppContainer(path)) {
      await deleteIfExists(path);
    }
  }
}

/** Copies a document from the system picker or from "Open with". */
export async function copyDocument(request: CopyRequest): Promise<CopyResult> {
  const isIos = Platform.OS === 'ios';
  // On Android, another app can send a file URI that names this app's own data.
  const prefix = isIos ? IOS_URI_PREFIX : ANDROID_URI_PREFIX;
  if (!request.uri.startsWith(prefix)) {
    throw new Error(`uri must start with ${prefix}`);
  }
  return isIos
    ? moveTemporaryCopy(request)
    : copyWithinLimit(request.uri, request);
}
