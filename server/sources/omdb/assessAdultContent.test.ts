import {assessAdultContent} from './assessAdultContent';

test.each([
  [['explicit', 'Drama'], true, 'unknown'],
  [['explicit', 'Drama'], false, 'suspected'],
  [['explicit', 'Comedy'], true, 'suspected'],
  [['erotic', 'Drama'], true, 'suspected'],
] as const)(
  'labels %j with hasArticle %s give %s',
  (labels, hasArticle, expected) => {
    expect(assessAdultContent({labels, hasArticle, voteCount: 2})).toBe(
      expected,
    );
  },
);
