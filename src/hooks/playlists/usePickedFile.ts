import {useEffect, useRef, useState} from 'react';
import type {LocalFile} from '../../types/playlist';
import {useDependencies} from '../appContexts';
import {useCopyPlaylistFile} from './useCopyPlaylistFile';

interface PickedFile {
  file: LocalFile | undefined;
  pickFile: () => void;
  /** Transfers ownership of the copy to an import, which keeps or deletes it. */
  releaseFile: () => void;
}

/** Deletes the copy when it is replaced or when the form closes. */
export function usePickedFile(initialFile: LocalFile | undefined): PickedFile {
  const {files} = useDependencies();
  const [file, setFile] = useState(initialFile);
  const releasedFileRef = useRef<LocalFile>(undefined);
  const copyFile = useCopyPlaylistFile(setFile);

  useEffect(
    () => () => {
      if (file && file !== releasedFileRef.current) {
        // The next launch deletes unreferenced files, so a failure is harmless.
        files.deleteFile(file.fileName).catch(() => undefined);
      }
    },
    [file, files],
  );

  return {
    file,
    pickFile: () => copyFile(),
    releaseFile: () => {
      releasedFileRef.current = file;
      setFile(undefined);
    },
  };
}
