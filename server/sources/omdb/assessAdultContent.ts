import type {SourceTitle} from '../sourceTitle';
import type {CategoryLabel} from './readCategories';

const MIN_MAINSTREAM_VOTE_COUNT = 12;

/** Mainstream movies such as "Fight Club" also have the explicit label. */
export function assessAdultContent({
  labels,
  voteCount,
  hasArticle,
}: {
  labels: readonly CategoryLabel[];
  voteCount: number;
  /** In the English Wikipedia. */
  hasArticle: boolean;
}): SourceTitle['adultContent'] {
  if (labels.includes('pornographic')) {
    return 'confirmed';
  }
  if (labels.includes('ageRated') || voteCount >= MIN_MAINSTREAM_VOTE_COUNT) {
    return 'unknown';
  }
  const isNotableDrama = hasArticle && labels.includes('Drama');
  return labels.includes('erotic') ||
    (labels.includes('explicit') && !isNotableDrama)
    ? 'suspected'
    : 'unknown';
}
