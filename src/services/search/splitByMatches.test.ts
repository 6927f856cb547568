import {splitByMatches} from './splitByMatches';

test.each([
  ['The Amber Meridian', 'mer', 'The Amber <Mer>idian'],
  ['The Amber Meridian', 'mer am', 'The <Am>ber <Mer>idian'],
  ['Saltmere Point', 'mer', 'Saltmere Point'],
  ['Ame\u0301lie', 'ame', '<Ame\u0301>lie'],
  ['Große Straße', 'strass', 'Große <Straß>e'],
  ['Ёлка', 'ел', '<Ёл>ка'],
  ['進撃の巨人', '巨人', '進撃の<巨人>'],
  ['قناة الجزيرة', 'الج', 'قناة <الجزيرة>'],
  ['News: Late', 'news', '<News>: Late'],
  ['|UK| News', 'uk', '|<UK>| News'],
  ['⚽ Sport', 'sp', '⚽ <Sp>ort'],
  ['News', '**', 'News'],
])('marks in %s the match of %s', (name, query, expectedText) => {
  const segments = splitByMatches(name, query);
  expect(
    segments.map(({text, isMatch}) => (isMatch ? `<${text}>` : text)).join(''),
  ).toBe(expectedText);
});
