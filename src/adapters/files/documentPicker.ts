import {writeFile} from '@dr.pogodin/react-native-fs';
import {TextEncoder} from '@exodus/bytes/encoding-lite.js';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import {fromByteArray} from 'react-native-quick-base64';
import {deleteIfExists, ensurePrivateDirectory} from './privateDirectory';

/** Resolves to null when the user cancels, or when a picker is already open. */
async function catchCancellation<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      (error.code === errorCodes.OPERATION_CANCELED ||
        error.code === errorCodes.IN_PROGRESS)
    ) {
      return null;
    }
    throw error;
  }
}

export async function pickDocumentUri(): Promise<string | null> {
  // Providers report the type of an M3U file inconsistently.
  const documents = await catchCancellation(
    pick({mode: 'import', type: types.allFiles}),
  );
  return documents?.[0].uri ?? null;
}

export async function saveBackup(
  suggestedName: string,
  text: string,
): Promise<'saved' | 'canceled'> {
  const directory = await ensurePrivateDirectory('exports');
  try {
    // The library's own UTF-8 and base64 encoding runs in JavaScript.
    const base64 = fromByteArray(new TextEncoder().encode(text));
    await writeFile(`${directory}/${suggestedName}`, base64, 'base64');
    const documents = await catchCancellation(
      saveDocuments({
        sourceUris: [
          `file://${encodeURI(directory)}/${encodeURIComponent(suggestedName)}`,
        ],
        fileName: suggestedName,
        mimeType: 'application/json',
        copy: true,
      }),
    );
    // Android reports a failed write in the result.
    if (documents?.[0].error) {
      throw new Error(`saveDocuments failed: ${documents[0].error}`);
    }
    return documents ? 'saved' : 'canceled';
  } finally {
    await deleteIfExists(directory);
  }
}
