import type {Title} from '../../types/library';
import {usePreference} from '../usePreference';
import {useLiveTitle} from './useLiveTitle';

interface PosterSource {
  url: string | null;
  isCacheOnly: boolean;
}

/** A poster request identifies its title, so none is sent while Enrich is off. */
export function usePosterSource(
  title: Title,
  isCacheOnly: boolean,
): PosterSource {
  const {posterUrl, logoUrl} = useLiveTitle(title);
  const [isEnrichEnabled] = usePreference('enrichEnabled');
  return isEnrichEnabled
    ? {url: posterUrl ?? logoUrl, isCacheOnly}
    : {url: posterUrl, isCacheOnly: true};
}
