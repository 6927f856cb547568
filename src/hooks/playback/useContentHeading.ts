import {joinDetails} from '../../i18n/formatText';
import {getDisplayYear} from '../../services/titles/getDisplayYear';
import type {Content} from '../../types/library';
import {useFormatters} from '../useFormatters';

interface ContentHeading {
  title: string;
  subtitle: string;
}

export function useContentHeading(content: Content): ContentHeading {
  const {formatEpisodeNumber} = useFormatters();
  if (content.kind === 'channel') {
    return {title: content.name, subtitle: content.group};
  }
  if (content.kind === 'episode') {
    return {
      title: content.show.displayTitle,
      subtitle: joinDetails(formatEpisodeNumber(content), content.name),
    };
  }
  return {
    title: content.displayTitle,
    subtitle: joinDetails(getDisplayYear(content), content.genres.join(', ')),
  };
}
