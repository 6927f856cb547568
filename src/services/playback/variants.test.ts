import {createEntry} from '../../../test/support/playbackFixtures';
import type {Entry} from '../../types/library';
import {
  createVariantChoice,
  listVariantOptions,
  selectVariant,
} from './variants';

const ENTRIES = [
  createEntry({id: 'english-fhd', language: 'EN', quality: 'FHD'}),
  createEntry({id: 'english-hd', language: 'EN', quality: 'HD'}),
  createEntry({id: 'english-hd-2', language: 'EN', quality: 'HD'}),
  createEntry({id: 'french-sd', language: 'FR', quality: 'SD'}),
];

describe('selectVariant', () => {
  test('selects the best quality without a choice', () => {
    expect(selectVariant(ENTRIES)?.id).toBe('english-fhd');
  });

  test.each<[string, Partial<Entry>, string]>([
    ['the chosen entry', {id: 'english-hd-2'}, 'english-hd-2'],
    [
      'the same quality after a URL change',
      {language: 'EN', quality: 'HD'},
      'english-hd',
    ],
    ['language before quality', {language: 'FR', quality: 'FHD'}, 'french-sd'],
  ])('selects %s', (_, chosenEntry, expectedId) => {
    const choice = createVariantChoice(createEntry(chosenEntry));
    expect(selectVariant(ENTRIES, choice)?.id).toBe(expectedId);
  });
});

describe('listVariantOptions', () => {
  test('numbers only identical variants', () => {
    expect(
      listVariantOptions(ENTRIES).map(option => option.streamNumber),
    ).toEqual([null, 1, 2, null]);
  });

  test('includes only the fields that differ', () => {
    const entries = ['Home', 'Campus'].map(playlistName =>
      createEntry({playlistName, language: 'EN'}),
    );
    expect(listVariantOptions(entries)).toMatchObject([
      {language: null, playlistName: 'Home'},
      {language: null, playlistName: 'Campus'},
    ]);
  });
});
