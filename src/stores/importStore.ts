import {createStore, type StoreApi} from 'zustand/vanilla';
import type {ImportControls} from '../services/playlist/playlistContext';
import {
  EMPTY_ENTRY_COUNTS,
  type ImportProgress,
  type Playlist,
} from '../types/playlist';

const INITIAL_PROGRESS: ImportProgress = {
  phase: 'download',
  fraction: null,
  byteCount: 0,
  ...EMPTY_ENTRY_COUNTS,
};

export interface ImportTask {
  progress: ImportProgress;
  cancel: () => void;
}

interface PlaylistShrink {
  name: string;
  oldCount: number;
  newCount: number;
}

interface ShrinkPrompt extends PlaylistShrink {
  resolve: (isConfirmed: boolean) => void;
}

interface ImportState {
  /** Running imports and refreshes. A refresh outlives the screen that starts it. */
  tasks: ReadonlyMap<string, ImportTask>;
  /** Unanswered confirmations, oldest first. */
  shrinkPrompts: ShrinkPrompt[];
  runTask: (
    taskId: string,
    importPlaylist: (controls: ImportControls) => Promise<Playlist>,
  ) => Promise<Playlist>;
  confirmShrink: (shrink: PlaylistShrink) => Promise<boolean>;
}

export type ImportStore = StoreApi<ImportState>;

/** A large import reports hundreds of batches, and each update costs a render. */
function haveSamePercent(
  first: ImportProgress,
  second: ImportProgress,
): boolean {
  return (
    first.phase === second.phase &&
    first.fraction !== null &&
    second.fraction !== null &&
    Math.floor(first.fraction * 100) === Math.floor(second.fraction * 100)
  );
}

export function createImportStore(): ImportStore {
  return createStore<ImportState>((set, get) => ({
    tasks: new Map(),
    shrinkPrompts: [],

    runTask: async (taskId, importPlaylist) => {
      const controller = new AbortController();
      const cancel = (): void => controller.abort();
      const onProgress = (progress: ImportProgress): void => {
        const task = get().tasks.get(taskId);
        if (!task || !haveSamePercent(task.progress, progress)) {
          set({tasks: new Map(get().tasks).set(taskId, {progress, cancel})});
        }
      };

      onProgress(INITIAL_PROGRESS);
      try {
        return await importPlaylist({signal: controller.signal, onProgress});
      } finally {
        set({tasks: new Map([...get().tasks].filter(([id]) => id !== taskId))});
      }
    },

    confirmShrink: async shrink => {
      const isConfirmed = await new Promise<boolean>(resolve =>
        set({shrinkPrompts: [...get().shrinkPrompts, {...shrink, resolve}]}),
      );
      set({shrinkPrompts: get().shrinkPrompts.slice(1)});
      return isConfirmed;
    },
  }));
}
