import {useStore} from 'zustand';
import {useDependencies, useStores} from './appContexts';

interface FavoriteState {
  isFavorite: boolean;
  toggleFavorite: () => void;
}

export function useFavorite(contentKey: string): FavoriteState {
  const {favorites} = useStores();
  const {clock} = useDependencies();
  const isFavorite = useStore(favorites, state =>
    state.activeRecords.has(contentKey),
  );
  return {
    isFavorite,
    toggleFavorite: () =>
      favorites
        .getState()
        .setValue(contentKey, isFavorite ? null : {addedAt: clock.now()}),
  };
}
