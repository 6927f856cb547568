import type {Title} from '../../types/library';
import {usePreference} from '../usePreference';
import {useLiveTitle} from './useLiveTitle';

interface PosterSource {
  url: string | null;
  isCacheOnly: boolean;
  /** `url` is the entry's own tvg-logo, which may not name the title. */
  isLogo: boolean;
}

/** A poster request identifies its title, so none is sent while Enrich is off. */
export function usePosterSource(
  title: Title,
  isCacheOnly: boolean,
): PosterSource {
  const {posterUrl, logoUrl} = useLiveTitle(title);
  const [isEnrichEnabled] = usePreference('enrichEnabled');
  if (!isEnrichEnabled) {
    return {url: posterUrl, isCacheOnly: true, isLogo: false};
  }
  const url = posterUrl ?? logoUrl;
  return {url, isCacheOnly, isLogo: url !== posterUrl};
}
