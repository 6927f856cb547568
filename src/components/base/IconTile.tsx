import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useDependencies} from '../../hooks/appContexts';
import {type TileColor, tiles} from '../../themes/theme';
import {Icon, type IconName} from './Icon';

interface Props {
  icon: IconName;
  color: TileColor;
  size?: number;
}

export function IconTile({icon, color, size = 36}: Props): ReactElement {
  const {Gradient} = useDependencies();
  const {gradient, textColor} = tiles[color];
  return (
    <Gradient
      colors={gradient}
      direction="diagonal"
      style={[
        styles.tile,
        {width: size, height: size, borderRadius: size / 4},
      ]}>
      <Icon name={icon} size={Math.round(size * 0.56)} color={textColor} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});
