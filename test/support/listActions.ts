import {screen, waitFor, within} from '@testing-library/react-native';
import {
  performAccessibilityAction,
  pressButton,
  selectTab,
} from './userActions';

export function expectLabels(testId: string, expectedLabels: string[]) {
  return waitFor(() =>
    expect(
      screen.queryAllByTestId(testId).map(row => row.props.accessibilityLabel),
    ).toEqual(expectedLabels),
  );
}

/** Waits until Favorites or Recents lists exactly these rows, in order. */
export function expectRows(expectedLabels: string[]) {
  return expectLabels('record-row', expectedLabels);
}

export function listHeadings() {
  return screen.getAllByRole('heading').map(heading => heading.props.children);
}

/** Uses the accessibility action, because a swipe needs real layout. */
export async function removeRow(name: RegExp) {
  const row = await screen.findByRole('button', {name});
  await performAccessibilityAction(row, 'remove');
}

/** From any tab. */
export async function addFavoriteChannel(name: string) {
  await selectTab('Channels');
  await pressButton('All channels');
  await pressButton(`Add ${name} to Favorites`);
  await pressButton('Back');
}

export async function findRowImage(name: RegExp) {
  const row = await screen.findByRole('button', {name});
  return within(row).getByTestId('cached-image', {includeHiddenElements: true});
}
