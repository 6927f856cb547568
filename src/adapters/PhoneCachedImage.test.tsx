import {render, screen} from '@testing-library/react-native';
import type {CachedImageProps} from '../types/views';
import {PhoneCachedImage} from './PhoneCachedImage';

jest.mock('@d11/react-native-fast-image', () => 'FastImage');

const POSTER_URL = 'https://backend.test/p/1';

function renderImage(props: Partial<CachedImageProps>) {
  render(<PhoneCachedImage url={POSTER_URL} resizeMode="cover" {...props} />);
}

test.each([
  [undefined, 'immutable'],
  [true, 'cacheOnly'],
])('isCacheOnly %s selects the cache policy %s', (isCacheOnly, cache) => {
  renderImage({isCacheOnly});
  expect(screen.root).toHaveProp('source', {uri: POSTER_URL, cache});
});

test.each(['onLoad', 'onError'])('passes %s to the library', propName => {
  const listener = jest.fn();
  renderImage({[propName]: listener});
  expect(screen.root).toHaveProp(propName, listener);
});
