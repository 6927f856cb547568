import type {ReactElement} from 'react';
import {TitleBrowser} from './grid/TitleBrowser';

export function MoviesScreen(): ReactElement {
  return <TitleBrowser kind="movie" />;
}
