import {type ReactElement, type ReactNode, useEffect, useState} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useDependencies} from '../../hooks/appContexts';
import type {CachedImageProps} from '../../types/views';

interface Props extends Pick<CachedImageProps, 'resizeMode' | 'isCacheOnly'> {
  url: string | null;
  /** Displayed until the image has loaded, and when there is none. */
  placeholder: ReactNode;
  style: StyleProp<ViewStyle>;
}

export function Artwork({
  url,
  placeholder,
  style,
  ...imageProps
}: Props): ReactElement {
  const {CachedImage, connectivity} = useDependencies();
  // A URL rather than a flag, because lists recycle this component.
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const [retryCount, setRetryCount] = useState(0);
  const isLoaded = loadedUrl === url;

  // Remounting the image repeats its request.
  useEffect(
    () =>
      connectivity.onChange(isConnected => {
        if (isConnected && !isLoaded) {
          setRetryCount(count => count + 1);
        }
      }),
    [connectivity, isLoaded],
  );

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {!isLoaded && placeholder}
      {url !== null && (
        <View style={StyleSheet.absoluteFill}>
          <CachedImage
            key={retryCount}
            url={url}
            onLoad={() => setLoadedUrl(url)}
            {...imageProps}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
});
