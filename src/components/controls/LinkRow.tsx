import type {ReactElement} from 'react';
import {useOpenLink} from '../../hooks/useOpenLink';
import {Icon} from '../base/Icon';
import {ListRow, type ListRowProps} from './ListRow';

/** Opens `url` outside the app. */
export function LinkRow({
  url,
  ...rowProps
}: ListRowProps & {url: string}): ReactElement {
  const openLink = useOpenLink();
  return (
    <ListRow
      {...rowProps}
      role="link"
      accessory={<Icon name="open-in-new" size={18} color="tertiary" />}
      onPress={() => openLink(url)}
    />
  );
}
