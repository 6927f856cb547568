import {createExtinfParser} from './createExtinfParser';

describe.each([
  ['a first line', 1],
  ['a line that repeats the layout', 2],
])('%s', (_, lineCount) => {
  function parseExtinf(line: string) {
    return Array(lineCount).fill(line).map(createExtinfParser()).at(-1);
  }

  test.each([
    '#EXTINF:-1 tvg-id="one" group-title="Local News",Harbor',
    '#extinf:-1 TVG-ID="one" Group-Title="Local News",Harbor',
    '#EXTINF:-1 group-title="Local News" xui-id="1" tvg-id="one",Harbor',
    "#EXTINF:-1 tvg-id='one' group-title='Local News',Harbor",
    '#EXTINF:-1 tvg-id=“one” group-title=“Local News”,Harbor',
    '#EXTINF:-1 tvg-id=one group-title=Local News,Harbor',
    '#EXTINF:-1 tvg-id="one" group-title=Local News,Harbor',
    '#EXTINF:-1 tvg-id = "one" group-title = "Local News" , Harbor',
    '#EXTINF:-1 tvg-id=" one " group-title=" Local News ", Harbor',
    '#EXTINF: -1.0\ttvg-id="one"\tgroup-title="Local News",Harbor',
    '#EXTINF:-1tvg-id="one"group-title="Local News",Harbor',
    '#EXTINF:tvg-id="one" group-title="Local News",Harbor',
    '#EXTINF:-1, tvg-id="one" group-title="Local News",Harbor',
    '#EXTINF:-1,tvg-id=one group-title="Local News",Harbor',
    '#EXTINF:-1 tvg-id="one", group-title="Local News",Harbor',
    '#EXTINF:-1 tvg-id="one" radio tvg-logo= group-title="Local News",Harbor',
    '#EXTINF:-1 tvg-id="one group-title="Local News",Harbor',
    '#EXTINF:-1 tvg-id="one" group-title="Local News,Harbor',
    '#EXTINF:-1 tvg-id="one" tvg-name="Harbor" group-title="Local News",',
    '#EXTINF:-1 tvg-id="one" tvg-name="Harbor" group-title="Local News"',
    '#EXTINF:-1 tvg-id="one" group-title="Local News" Harbor',
  ])('reads %s', line => {
    expect(parseExtinf(line)).toMatchObject({
      tvgId: 'one',
      logoUrl: null,
      group: 'Local News',
      rawName: 'Harbor',
    });
  });

  test.each([
    'Wind, Sand',
    ', Sand',
    "Editor's Picks",
    'Radio "Aurora" TV',
    '"Aurora"',
    'Radio "Aurora", Live',
    '12" Singles',
    'a=b',
    'AA==',
  ])('keeps the attribute value %s', group => {
    const line = `#EXTINF:-1 group-title="${group}" tvg-id="one",Harbor`;
    expect(parseExtinf(line)).toMatchObject({
      group,
      tvgId: 'one',
      rawName: 'Harbor',
    });
  });

  describe.each([
    '',
    ' tvg-id="one"',
    ' tvg-id=one',
    ' tvg-id="one" tvg-chno=1',
  ])('after the attributes [%s]', attributes => {
    test.each([
      'Cook, Bake',
      'Talk "Live", Late',
      'E=MC2',
      'Math: x="1"',
      'Court #2',
    ])('keeps the name %s', rawName => {
      expect(parseExtinf(`#EXTINF:-1${attributes},${rawName}`).rawName).toBe(
        rawName,
      );
    });
  });

  test.each([
    ['-1', false],
    ['0', false],
    ['', false],
    ['6120', true],
    [' 0.5', true],
  ])('reads the duration [%s] as hasDuration %s', (duration, expected) => {
    expect(parseExtinf(`#EXTINF:${duration},24`).hasDuration).toBe(expected);
  });
});
