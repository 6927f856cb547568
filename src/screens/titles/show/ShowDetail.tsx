import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNextEpisode} from '../../../hooks/titles/useNextEpisode';
import {
  groupBySeason,
  isRegularSeason,
  type SeasonNumber,
} from '../../../services/titles/seasons';
import type {Episode} from '../../../types/library';
import type {TitleDetails} from '../../../types/metadata';
import {DetailLayout} from '../detail/DetailLayout';
import {EpisodeRow} from './EpisodeRow';
import {EpisodeSheet} from './EpisodeSheet';
import {SeasonPicker} from './SeasonPicker';
import {ShowControls} from './ShowControls';

interface Props {
  details: TitleDetails;
  episodes: Episode[];
}

export function ShowDetail({details, episodes}: Props): ReactElement {
  const {t} = useTranslation('titles');
  const episodesBySeason = useMemo(() => groupBySeason(episodes), [episodes]);
  const nextEpisode = useNextEpisode(episodes);
  const [selectedSeason, setSelectedSeason] = useState<SeasonNumber>();
  // Two states, so that the sheet keeps its content while it closes.
  const [sheetEpisode, setSheetEpisode] = useState<Episode>();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const seasons = [...episodesBySeason.keys()];
  const seasonCount = seasons.filter(isRegularSeason).length;
  // The list follows the next episode until the user selects a season.
  const season =
    selectedSeason !== undefined && seasons.includes(selectedSeason)
      ? selectedSeason
      : nextEpisode?.episode.season ?? null;

  function openSheet(episode: Episode): void {
    setSelectedSeason(episode.season);
    setSheetEpisode(episode);
    setIsSheetVisible(true);
  }

  return (
    <>
      <DetailLayout
        details={details}
        lengthText={
          seasonCount > 0
            ? t('episodes.seasonCount', {count: seasonCount})
            : null
        }
        controls={
          nextEpisode && (
            <ShowControls details={details} nextEpisode={nextEpisode} />
          )
        }
        seasonPicker={
          <SeasonPicker
            seasons={seasons}
            selectedSeason={season}
            onSelect={setSelectedSeason}
          />
        }
        episodes={episodesBySeason.get(season)}
        renderEpisode={({item}) => (
          <EpisodeRow
            episode={item}
            isNext={
              item === nextEpisode?.episode && nextEpisode.action !== 'rewatch'
            }
            onOpenOptions={openSheet}
          />
        )}
      />
      {sheetEpisode && (
        <EpisodeSheet
          episode={sheetEpisode}
          episodes={episodes}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}
