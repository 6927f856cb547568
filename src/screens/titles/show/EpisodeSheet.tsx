import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {OptionRow} from '../../../components/controls/OptionRow';
import type {ModalProps} from '../../../components/overlays/ModalSurface';
import {Sheet} from '../../../components/overlays/Sheet';
import {useStartPlayback} from '../../../hooks/billing/useStartPlayback';
import {useEpisodeName} from '../../../hooks/titles/useEpisodeName';
import {useWatchedMark} from '../../../hooks/titles/useWatchedMark';
import {useFormatters} from '../../../hooks/useFormatters';
import {useProgress} from '../../../hooks/useProgress';
import {canResume} from '../../../services/playback/progressRules';
import {listPreviousEpisodes} from '../../../services/titles/seasons';
import type {Episode} from '../../../types/library';

interface Props extends ModalProps {
  episode: Episode;
  /** All episodes of the show. */
  episodes: Episode[];
}

export function EpisodeSheet({
  episode,
  episodes,
  isVisible,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation('titles');
  const {formatEpisodeNumber} = useFormatters();
  const startPlayback = useStartPlayback();
  const {markWatched, markUnwatched} = useWatchedMark();
  const {name} = useEpisodeName(episode);
  const {contentKey} = episode;
  const progress = useProgress(contentKey);
  const previousKeys = listPreviousEpisodes(episodes, episode).map(
    previous => previous.contentKey,
  );

  function createPressHandler(action: () => void): () => void {
    return () => {
      onClose();
      action();
    };
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={name}
      subtitle={formatEpisodeNumber(episode) ?? undefined}>
      {canResume(progress) && (
        <OptionRow
          icon="restart"
          label={t('detail.startOver')}
          onPress={createPressHandler(() =>
            startPlayback({contentKey, startOver: true}),
          )}
        />
      )}
      {progress?.isWatched ? (
        <OptionRow
          icon="eye-off-outline"
          label={t('detail.markUnwatched')}
          onPress={createPressHandler(() => markUnwatched(contentKey))}
        />
      ) : (
        <OptionRow
          icon="check"
          label={t('detail.markWatched')}
          onPress={createPressHandler(() => markWatched([contentKey]))}
        />
      )}
      {previousKeys.length > 0 && (
        <OptionRow
          icon="check-all"
          label={t('episodes.markPrevious')}
          onPress={createPressHandler(() => markWatched(previousKeys))}
        />
      )}
    </Sheet>
  );
}
