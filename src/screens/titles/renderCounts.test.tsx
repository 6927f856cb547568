import {act, screen} from '@testing-library/react-native';
import {FakeCachedImage, FakeGradient} from '../../../test/fakes/fakeViews';
import {createTestDependencies} from '../../../test/support/createTestDependencies';
import {renderAppWithPlaylist} from '../../../test/support/renderApp';
import {pressButton} from '../../../test/support/userActions';
import {tiles} from '../../themes/theme';

const POSTER_URL = 'https://backend.test/p/birch';

/** Each card has its own logo, so an image render identifies its card. */
const PLAYLIST = `#EXTM3U
#EXTINF:-1 tvg-logo="http://media.test/alder.jpg",Alder (2001)
http://media.test/movie/1.mp4
#EXTINF:-1 tvg-logo="http://media.test/birch.jpg",Birch (2002)
http://media.test/movie/2.mp4
#EXTINF:-1 tvg-logo="http://media.test/harbor.jpg",Harbor S01E01
http://media.test/series/1.mp4`;

/** Every screen and every poster renders a Gradient. */
async function renderPendingGrid() {
  const views = {
    CachedImage: jest.fn(FakeCachedImage),
    Gradient: jest.fn(FakeGradient),
  };
  const dependencies = {...createTestDependencies(), ...views};
  const {metadataClient} = dependencies;
  metadataClient.isUnresponsive = true;
  metadataClient.addRecord({title: 'Birch', rating: 8, posterUrl: POSTER_URL});
  metadataClient.addRecord({title: 'Harbor', rating: 7});
  await renderAppWithPlaylist(PLAYLIST, dependencies);
  await screen.findByLabelText('Birch, 2002');
  await screen.findByText('2 titles');

  return async function recordRenders(respondingTitle: string) {
    await act(async () => {});
    views.CachedImage.mockClear();
    views.Gradient.mockClear();
    await act(async () => metadataClient.respondTo(respondingTitle));
    return {
      imageUrls: views.CachedImage.mock.calls.map(([props]) => props.url),
      gradients: views.Gradient.mock.calls.map(([props]) => props.colors),
    };
  };
}

const BIRCH_CARD_ONLY = {
  imageUrls: [POSTER_URL],
  gradients: [tiles.violet.gradient],
};

test('an arriving record renders its own card once, and nothing else', async () => {
  const recordRenders = await renderPendingGrid();

  expect(await recordRenders('Birch')).toEqual(BIRCH_CARD_ONLY);
});

test('a record of a title that is not displayed renders nothing', async () => {
  const recordRenders = await renderPendingGrid();

  expect(await recordRenders('Harbor')).toEqual({imageUrls: [], gradients: []});
});

test('an arriving record does not render the detail screen of another title', async () => {
  const recordRenders = await renderPendingGrid();
  await pressButton('Alder, 2001');
  await screen.findByText('Get details');

  expect(await recordRenders('Birch')).toEqual(BIRCH_CARD_ONLY);
});
