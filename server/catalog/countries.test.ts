import {parseArticleCountry} from './countries';

test.each([
  ['Shameless (U.S. TV series)', 'US'],
  ['Ghosts (2019 British TV series)', 'GB'],
  ['Traffic (American miniseries)', 'US'],
  ['Being Human (North American TV series)', undefined],
  ['Doctor Who (2005 TV series)', undefined],
])('the article "%s" gives countryCode %s', (articleName, expected) => {
  expect(parseArticleCountry(articleName)).toBe(expected);
});
