import {fireEventAsync, screen} from '@testing-library/react-native';
import {expectLabels} from './listActions';
import {enterText} from './userActions';

const SEARCH_FIELD_LABEL = 'Search channels, movies, shows';

export function enterQuery(query: string) {
  return enterText(SEARCH_FIELD_LABEL, query);
}

export async function submitQuery(query: string) {
  await enterQuery(query);
  await fireEventAsync(
    screen.getByLabelText(SEARCH_FIELD_LABEL),
    'submitEditing',
  );
}

export function expectSuggestions(expectedLabels: string[]) {
  return expectLabels('suggestion', expectedLabels);
}
