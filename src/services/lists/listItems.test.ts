import type {Content} from '../../types/library';
import {groupItemsByDay} from './listItems';

function getLocalTime(day: number, hours = 0, minutes = 0) {
  return new Date(2027, 0, day, hours, minutes).getTime();
}

function listDays(timestamps: number[], now: number) {
  const items = timestamps.map(timestamp => ({
    content: {} as Content,
    timestamp,
  }));
  return [...groupItemsByDay(items, now).keys()];
}

test('a day starts at local midnight', () => {
  const timestamps = [
    getLocalTime(15, 0, 1),
    getLocalTime(14, 23, 59),
    getLocalTime(14, 0, 1),
  ];
  expect(listDays(timestamps, getLocalTime(15, 9))).toEqual([
    getLocalTime(15),
    getLocalTime(14),
  ]);
});

test('a timestamp in the future belongs to the current day', () => {
  expect(listDays([getLocalTime(17)], getLocalTime(15, 9))).toEqual([
    getLocalTime(15),
  ]);
});
