import type {Title} from '../types/library';
import {useRootNavigation} from './useRootNavigation';

const DETAIL_ROUTES = {movie: 'MovieDetail', show: 'ShowDetail'} as const;

export function useOpenTitle(): (title: Title) => void {
  const navigation = useRootNavigation();
  return ({kind, contentKey}) =>
    navigation.navigate(DETAIL_ROUTES[kind], {contentKey});
}
