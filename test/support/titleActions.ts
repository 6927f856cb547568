import {fireEventAsync, screen} from '@testing-library/react-native';
import type {CachedImageProps} from '../../src/types/views';
import type {FakeMetadataClient} from '../fakes/FakeMetadataClient';
import {buildPlaylist} from './buildPlaylist';
import {createTestDependencies} from './createTestDependencies';
import {renderAppWithPlaylist} from './renderApp';
import {pressButton, selectTab} from './userActions';

interface MovieGridOptions {
  movies: string[];
  records?: Parameters<FakeMetadataClient['addRecord']>[0][];
  isUnresponsive?: boolean;
}

/** Launches a fresh install with `movies` and opens the Movies tab. */
export async function renderMovieGrid({
  movies,
  records = [],
  isUnresponsive = false,
}: MovieGridOptions) {
  const dependencies = createTestDependencies();
  records.forEach(record => dependencies.metadataClient.addRecord(record));
  dependencies.metadataClient.isUnresponsive = isUnresponsive;
  await renderAppWithPlaylist(buildPlaylist({movies}), dependencies);
  await selectTab('Movies');
  await screen.findAllByTestId('poster-card');
  return dependencies;
}

function getCellIndex(element: ReturnType<typeof screen.getByTestId>): number {
  return element.props.index ?? getCellIndex(element.parent);
}

/** In grid order, which differs from tree order because cells are recycled. */
export function listCardLabels(): string[] {
  return screen
    .queryAllByTestId('poster-card')
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(card => card.props.accessibilityLabel);
}

/** The images of all mounted screens. */
export function listImages() {
  return screen
    .queryAllByTestId('cached-image', {includeHiddenElements: true})
    .map(image => image.props as CachedImageProps);
}

/** The filter sheet must be open. */
export async function setMinRating(rating: number) {
  await fireEventAsync(
    await screen.findByLabelText('Minimum rating'),
    'valueChange',
    rating,
  );
}

export async function selectSort(label: string) {
  await pressButton(/^Sort:/);
  await pressButton(label);
}
