import {findSyntaxErrorLines} from './checkSyntax';

describe.each([
  ['kotlin', 'class A {\n  fun run() {\n    start(1)\n  }\n}\n'],
  ['swift', 'class A {\n  func run() {\n    start(1)\n  }\n}\n'],
])('%s', (language, source) => {
  test('accepts valid source', () => {
    expect(findSyntaxErrorLines(language, source)).toEqual([]);
  });

  test.each([
    ['brace', '  }\n', ''],
    ['parenthesis', '(1)', '(1'],
  ])('reports a missing %s', (_token, original, replacement) => {
    const invalidSource = source.replace(original, replacement);
    expect(findSyntaxErrorLines(language, invalidSource)).not.toEqual([]);
  });
});
