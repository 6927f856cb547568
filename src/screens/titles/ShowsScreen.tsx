import type {ReactElement} from 'react';
import {TitleBrowser} from './grid/TitleBrowser';

export function ShowsScreen(): ReactElement {
  return <TitleBrowser kind="show" />;
}
