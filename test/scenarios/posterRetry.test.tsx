import {act, screen} from '@testing-library/react-native';
import {renderMovieGrid} from '../support/titleActions';

const HEAT = {title: 'Heat', posterUrl: 'https://backend.test/p/heat'};

/** An image view sends its request when it mounts. */
async function renderPoster() {
  const {connectivity} = await renderMovieGrid({
    movies: ['Heat (1995)'],
    records: [HEAT],
  });
  const image = await screen.findByTestId('cached-image', {
    includeHiddenElements: true,
  });

  async function restoreConnection() {
    await act(async () => connectivity.setConnected(false));
    await act(async () => connectivity.setConnected(true));
  }

  function isRemounted() {
    return (
      screen.getByTestId('cached-image', {includeHiddenElements: true}) !==
      image
    );
  }
  return {image, restoreConnection, isRemounted};
}

test('a missing poster is requested again when the connection returns', async () => {
  const {restoreConnection, isRemounted} = await renderPoster();

  await restoreConnection();

  expect(isRemounted()).toBe(true);
});

test('a loaded poster stays when the connection returns', async () => {
  const {image, restoreConnection, isRemounted} = await renderPoster();
  await act(async () => image.props.onLoad());

  await restoreConnection();

  expect(isRemounted()).toBe(false);
});
