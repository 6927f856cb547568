import {useTranslation} from 'react-i18next';
import {applyWatchedMark} from '../../services/playback/progressRules';
import {useShowToast, useStores} from '../appContexts';

interface WatchedMark {
  /** Offers Undo, because the mark replaces the saved positions. */
  markWatched: (contentKeys: string[]) => void;
  /** Removes the progress, so that playback starts from the beginning. */
  markUnwatched: (contentKey: string) => void;
}

export function useWatchedMark(): WatchedMark {
  const {t} = useTranslation(['titles', 'common']);
  const {progress} = useStores();
  const showToast = useShowToast();

  function markWatched(contentKeys: string[]): void {
    const {activeRecords, setValues} = progress.getState();
    const unwatchedItems = contentKeys
      .map(key => ({key, value: activeRecords.get(key)?.value}))
      .filter(({value}) => !value?.isWatched);
    setValues(
      unwatchedItems.map(({key, value}) => [key, applyWatchedMark(value)]),
    );
    showToast({
      status: 'success',
      message: t('detail.markedWatched', {count: contentKeys.length}),
      action: {
        label: t('common:actions.undo'),
        onPress: () =>
          setValues(unwatchedItems.map(({key, value}) => [key, value ?? null])),
      },
    });
  }

  return {
    markWatched,
    markUnwatched: contentKey => progress.getState().setValue(contentKey, null),
  };
}
