import type {ReactElement} from 'react';
import {colors} from '../../themes/theme';
import {IconTile} from '../base/IconTile';
import {Artwork} from './Artwork';

interface Props {
  url: string | null;
  size?: number;
  isCacheOnly?: boolean;
}

export function ChannelLogo({
  url,
  size = 50,
  isCacheOnly,
}: Props): ReactElement {
  return (
    <Artwork
      url={url}
      resizeMode="contain"
      isCacheOnly={isCacheOnly}
      placeholder={
        <IconTile icon="television-classic" color="blue" size={size} />
      }
      style={{
        width: size,
        height: size,
        borderRadius: size / 4,
        backgroundColor: colors.surface.raised,
      }}
    />
  );
}
