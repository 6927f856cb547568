import {replaceEqualDeep} from '@tanstack/react-query';
import type {Unsubscribe} from '../types/device';
import type {TitleSummary, TitleSummaryUpdate} from '../types/library';

export type SummaryListener = (changes: TitleSummaryUpdate[]) => void;

/**
 * The summaries that changed after a screen read their titles. A card takes its
 * summary from here, so the grid is neither queried again nor reordered.
 */
export interface SummaryStore {
  /** Only the summaries of tracked titles are retained in memory. */
  trackTitles: (contentKeys: string[]) => void;
  getSummary: (contentKey: string) => TitleSummary | undefined;
  publishUpdates: (updates: TitleSummaryUpdate[]) => void;
  clearSummaries: () => void;
  /** `listener` receives the changes of untracked titles too. */
  subscribe: (listener: SummaryListener) => Unsubscribe;
}

/** Not a zustand store, whose immutable state needs a map copy per record. */
export function createSummaryStore(): SummaryStore {
  const trackedKeys = new Set<string>();
  const summaries = new Map<string, TitleSummary>();
  const listeners = new Set<SummaryListener>();

  function notifyListeners(changes: TitleSummaryUpdate[]): void {
    listeners.forEach(listener => listener(changes));
  }

  function isChange({contentKey, summary}: TitleSummaryUpdate): boolean {
    const knownSummary = summaries.get(contentKey);
    return replaceEqualDeep(knownSummary, summary) !== knownSummary;
  }

  return {
    trackTitles: contentKeys =>
      contentKeys.forEach(key => trackedKeys.add(key)),
    getSummary: contentKey => summaries.get(contentKey),
    publishUpdates: updates => {
      const changes = updates.filter(isChange);
      for (const {contentKey, summary} of changes) {
        if (trackedKeys.has(contentKey)) {
          summaries.set(contentKey, summary);
        }
      }
      notifyListeners(changes);
    },
    clearSummaries: () => {
      summaries.clear();
      notifyListeners([]);
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
