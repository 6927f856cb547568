import {mergeRecords} from './mergeRecords';

const LOCAL = {
  hashedKey: 'm1',
  contentKey: 'movie:1:heat:1995:',
  updatedAt: 100,
  value: {addedAt: 1},
};

function mergeIntoLocal(changes, local = LOCAL) {
  return mergeRecords(new Map([['m1', local]]), [{...LOCAL, ...changes}]);
}

test('ignores an older record', () => {
  expect(mergeIntoLocal({updatedAt: 99, value: {addedAt: 2}})).toEqual([]);
});

test('writes nothing for an identical record', () => {
  expect(mergeIntoLocal({})).toEqual([]);
});

test('takes a newer value and keeps the known contentKey', () => {
  const newer = {updatedAt: 101, value: {addedAt: 2}};

  expect(mergeIntoLocal({...newer, contentKey: null})).toEqual([
    {...LOCAL, ...newer},
  ]);
});

test('copies the contentKey of an unmatched record from an older one', () => {
  expect(mergeIntoLocal({updatedAt: 1}, {...LOCAL, contentKey: null})).toEqual([
    LOCAL,
  ]);
});

test('prefers a tombstone at equal updatedAt and drops its contentKey', () => {
  expect(mergeIntoLocal({value: null})).toEqual([
    {...LOCAL, contentKey: null, value: null},
  ]);
});
