import {extractCopyright} from './extractCopyright';

test('returns the line of each copyright holder', () => {
  const licenseText = 'MIT\r\n\r\nCopyright (c) Ann,\r\nCopyright 2021 Bo\r\n';

  expect(extractCopyright(licenseText)).toBe(
    'Copyright (c) Ann\nCopyright 2021 Bo',
  );
});

test('converts a Markdown copyright line to plain text', () => {
  expect(extractCopyright('_Copyright &copy; 2023&ndash;2026, Ann_')).toBe(
    'Copyright © 2023–2026, Ann',
  );
});

test('ignores license terms that start with the word copyright', () => {
  expect(extractCopyright('COPYRIGHT HOLDERS BE LIABLE')).toBeNull();
});
