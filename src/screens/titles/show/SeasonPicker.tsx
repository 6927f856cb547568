import {type ReactElement, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {LayoutChangeEvent, ScrollView} from 'react-native';
import {Chip} from '../../../components/controls/Chip';
import {useTabRole} from '../../../hooks/useTabRole';
import {
  type SeasonNumber,
  SPECIALS_SEASON,
} from '../../../services/titles/seasons';
import {ChipScroller} from '../ChipScroller';

/** Keeps the previous season in view beside the selected one. */
const SCROLL_MARGIN_DP = 140;

interface Props {
  seasons: SeasonNumber[];
  selectedSeason: SeasonNumber;
  onSelect: (season: SeasonNumber) => void;
}

export function SeasonPicker({
  seasons,
  selectedSeason,
  onSelect,
}: Props): ReactElement {
  const {t} = useTranslation('titles');
  const getTabRole = useTabRole(seasons.length);
  const scrollRef = useRef<ScrollView>(null);

  function formatSeason(season: SeasonNumber): string {
    if (season === null) {
      return t('episodes.unnumbered');
    }
    return season === SPECIALS_SEASON
      ? t('episodes.specials')
      : t('episodes.season', {season});
  }

  function scrollToChip({nativeEvent}: LayoutChangeEvent): void {
    const x = Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN_DP);
    scrollRef.current?.scrollTo({x, animated: false});
  }

  return (
    <ChipScroller ref={scrollRef}>
      {seasons.map((season, index) => (
        <Chip
          key={String(season)}
          {...getTabRole(index)}
          label={formatSeason(season)}
          isSelected={season === selectedSeason}
          onLayout={season === selectedSeason ? scrollToChip : undefined}
          onPress={() => onSelect(season)}
        />
      ))}
    </ChipScroller>
  );
}
