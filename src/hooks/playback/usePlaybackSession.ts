import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {combineSubscriptions} from '../../services/combineSubscriptions';
import {
  createPlaybackSession,
  type PlaybackSession,
} from '../../services/playback/createPlaybackSession';
import {createProgressTracker} from '../../services/playback/createProgressTracker';
import {listRecentChanges} from '../../services/playback/listRecentChanges';
import type {Playable} from '../../services/playback/loadPlayable';
import {useDependencies, useShowToast, useStores} from '../appContexts';
import {usePlaybackGate} from '../billing/usePlaybackGate';
import {subscribeToAppState} from '../subscribeToAppState';
import {useCastStatus} from './useCastStatus';

/** Creates one session, which plays while its screen has the focus. */
export function usePlaybackSession(
  {content, initialEntry}: Playable,
  startOver: boolean,
): PlaybackSession {
  const {t} = useTranslation('player');
  const {clock, playback} = useDependencies();
  const {progress, recents} = useStores();
  const showToast = useShowToast();
  const authorizePlayback = usePlaybackGate();
  const isCastConnected = useCastStatus().state === 'connected';
  const {contentKey} = content;

  const [session] = useState(() =>
    createPlaybackSession({
      contentKind: content.kind,
      entry: initialEntry,
      isCasting: isCastConnected,
      platform: playback.platform,
      clock,
      progress: createProgressTracker({
        clock,
        startOver,
        readProgress: () =>
          progress.getState().activeRecords.get(contentKey)?.value,
        writeProgress: value => progress.getState().setValue(contentKey, value),
      }),
      onCastFailure: failure => {
        playback.cast.endSession();
        if (failure !== 'interrupted') {
          showToast({status: 'error', message: t('receivers.castFailed')});
        }
      },
      onDecoderRejected: () =>
        showToast({status: 'info', message: t('decoder.vlcOnly')}),
    }),
  );

  useFocusEffect(
    useCallback(() => {
      session.open();
      return combineSubscriptions([
        subscribeToAppState(session.saveProgress),
        session.close,
      ]);
    }, [session]),
  );

  useFocusEffect(
    useCallback(() => {
      if (!isCastConnected || authorizePlayback({contentKey})) {
        session.setCasting(isCastConnected);
      }
    }, [session, isCastConnected, authorizePlayback, contentKey]),
  );

  // The trial can end while the player is paused or has reached the end.
  useEffect(
    () =>
      session.store.subscribe(({isPaused, hasEnded, entry}, previous) => {
        if (
          (previous.isPaused && !isPaused) ||
          (previous.hasEnded && !hasEnded)
        ) {
          authorizePlayback({contentKey, entryId: entry.id});
        }
      }),
    [session, authorizePlayback, contentKey],
  );

  useEffect(() => {
    const {activeRecords, setValues} = recents.getState();
    setValues(listRecentChanges(activeRecords.keys(), contentKey, clock.now()));
  }, [recents, contentKey, clock]);

  return session;
}
