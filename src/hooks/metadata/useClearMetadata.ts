import {useQueryClient} from '@tanstack/react-query';
import {useDependencies} from '../appContexts';
import {invalidateLibrary} from '../libraryQueries';
import {useEnrichment} from './enrichmentContext';

/**
 * The result aborts requests and deletes cached records and images. While Enrich
 * is on, the titles that are still in the library are then requested again.
 */
export function useClearMetadata(): () => Promise<void> {
  const {enricher} = useEnrichment();
  const {imageCache} = useDependencies();
  const queryClient = useQueryClient();
  return async () => {
    await Promise.all([enricher.clearCache(), imageCache.clear()]);
    await invalidateLibrary(queryClient);
  };
}
