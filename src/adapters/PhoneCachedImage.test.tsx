import {fireEvent, render, screen} from '@testing-library/react-native';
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

test.each([
  ['a loaded image', 'onLoad', 'load', {width: 300}],
  ['a cache miss on iOS', 'onError', 'load', {width: 0}],
  ['a failed request', 'onError', 'error', {}],
])('%s calls %s', (_, expectedCallback, eventName, nativeEvent) => {
  const callbackNames: string[] = [];
  renderImage({
    onLoad: () => callbackNames.push('onLoad'),
    onError: () => callbackNames.push('onError'),
  });
  fireEvent(screen.root, eventName, {nativeEvent});
  expect(callbackNames).toEqual([expectedCallback]);
});

test('completes the percent-encoding of a partly encoded URL', () => {
  renderImage({url: 'http://nas.test/Kids%20TV [é📺].png'});
  expect(screen.root.props.source.uri).toBe(
    'http://nas.test/Kids%20TV%20%5B%C3%A9%F0%9F%93%BA%5D.png',
  );
});

test('moves credentials from the URL, which is the cache key, to a header', () => {
  renderImage({url: 'http://ann:p%40ss@nas.test/a.png'});
  expect(screen.root.props.source).toMatchObject({
    uri: 'http://nas.test/a.png',
    headers: {Authorization: `Basic ${btoa('ann:p@ss')}`},
  });
});
