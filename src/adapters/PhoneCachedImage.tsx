import FastImage, {type OnLoadEvent} from '@d11/react-native-fast-image';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {
  formatBasicAuthorization,
  splitCredentials,
} from '../services/urls/credentials';
import type {CachedImageProps} from '../types/views';
import {encodeRfc3986Url} from './encodeRfc3986Url';

export function PhoneCachedImage({
  url,
  resizeMode,
  isCacheOnly = false,
  onLoad,
  onError,
}: CachedImageProps): ReactElement {
  // The libraries log the URI and key their caches on it, but not the headers.
  const {url: requestUrl, credentials} = splitCredentials(url);

  function handleLoad({nativeEvent}: OnLoadEvent): void {
    // iOS reports a cache miss as a successful load of an empty image.
    if (nativeEvent.width === 0) {
      onError?.();
    } else {
      onLoad?.();
    }
  }

  return (
    <FastImage
      source={{
        uri: encodeRfc3986Url(requestUrl),
        // OkHttp and URLSession drop Authorization on a redirect to another origin.
        ...(credentials && {
          headers: {Authorization: formatBasicAuthorization(credentials)},
        }),
        cache: isCacheOnly ? 'cacheOnly' : 'immutable',
      }}
      resizeMode={resizeMode}
      onLoad={handleLoad}
      onError={onError}
      accessible={false}
      importantForAccessibility="no"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: {position: 'absolute', top: 0, right: 0, bottom: 0, left: 0},
});
