import {useEffect, type ReactElement} from 'react';
import {splitCredentials} from '../../src/services/urls/credentials';
import type {ImageCache} from '../../src/types/device';
import type {CachedImageProps} from '../../src/types/views';
import {createProxyUrl} from './createProxyUrl';

/** localStorage lists the URLs that have loaded; the browser caches the bytes. */
export const previewImageCache: ImageCache = {
  clear: () => {
    localStorage.clear();
    return Promise.resolve();
  },
};

export function PreviewImage({
  url,
  resizeMode,
  isCacheOnly,
  onLoad,
  onError,
}: CachedImageProps): ReactElement | null {
  const {url: requestUrl, credentials} = splitCredentials(url);
  const isCacheMiss = isCacheOnly && localStorage.getItem(requestUrl) === null;

  useEffect(() => {
    if (isCacheMiss) {
      onError?.();
    }
  }, [isCacheMiss, onError]);

  if (isCacheMiss) {
    return null;
  }
  return (
    <img
      key={url}
      src={credentials ? createProxyUrl(requestUrl, credentials) : requestUrl}
      alt=""
      draggable={false}
      style={{width: '100%', height: '100%', objectFit: resizeMode}}
      onLoad={() => {
        localStorage.setItem(requestUrl, '');
        onLoad?.();
      }}
      onError={event => {
        event.currentTarget.hidden = true;
        onError?.();
      }}
    />
  );
}
