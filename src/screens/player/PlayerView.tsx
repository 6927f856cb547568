import {type ReactElement, useState} from 'react';
import {useStore} from 'zustand';
import {VariantSheet} from '../../components/overlays/VariantSheet';
import {useContentHeading} from '../../hooks/playback/useContentHeading';
import {usePlaybackSession} from '../../hooks/playback/usePlaybackSession';
import {useVariantChoices} from '../../hooks/playback/useVariantChoices';
import type {Playable} from '../../services/playback/loadPlayable';
import type {Entry} from '../../types/library';
import {BottomBar} from './BottomBar';
import {PlayerOverlay} from './PlayerOverlay';
import {TracksSheet} from './TracksSheet';
import {VideoOutput} from './VideoOutput';

interface Props {
  playable: Playable;
  startOver: boolean;
  onRotate: () => void;
}

export function PlayerView({
  playable,
  startOver,
  onRotate,
}: Props): ReactElement {
  const session = usePlaybackSession(playable, startOver);
  const entryId = useStore(session.store, state => state.entry.id);
  const {title} = useContentHeading(playable.content);
  const {saveVariantChoice} = useVariantChoices();
  const [openSheet, setOpenSheet] = useState<'variants' | 'tracks' | null>(
    null,
  );
  const [isScrubbing, setIsScrubbing] = useState(false);

  function switchVariant(entry: Entry): void {
    saveVariantChoice(playable.content.contentKey, entry);
    if (entry.id !== entryId) {
      session.selectEntry(entry);
    }
  }

  return (
    <>
      <VideoOutput session={session} title={title} />
      <PlayerOverlay
        session={session}
        playable={playable}
        isInteracting={isScrubbing || openSheet !== null}
        bottomBar={
          <BottomBar
            session={session}
            playable={playable}
            onScrubbingChange={setIsScrubbing}
            onOpenVariants={() => setOpenSheet('variants')}
            onOpenTracks={() => setOpenSheet('tracks')}
            onRotate={onRotate}
          />
        }
      />
      <VariantSheet
        isVisible={openSheet === 'variants'}
        onClose={() => setOpenSheet(null)}
        title={title}
        entries={playable.entries}
        selectedEntryId={entryId}
        onSelect={switchVariant}
      />
      <TracksSheet
        isVisible={openSheet === 'tracks'}
        onClose={() => setOpenSheet(null)}
        session={session}
      />
    </>
  );
}
