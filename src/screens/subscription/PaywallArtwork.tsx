import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppLogo} from '../../components/base/AppLogo';
import {IconTile} from '../../components/base/IconTile';
import {spacing} from '../../themes/theme';

export function PaywallArtwork(): ReactElement {
  return (
    <View aria-hidden style={styles.artwork}>
      <View style={styles.leftTile}>
        <IconTile icon="movie-open" color="orange" size={72} />
      </View>
      <View style={styles.logo}>
        <AppLogo size={96} />
      </View>
      <View style={styles.rightTile}>
        <IconTile icon="play-box-multiple" color="violet" size={72} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: {flexDirection: 'row', alignItems: 'flex-end', alignSelf: 'center'},
  logo: {zIndex: 1, marginHorizontal: -spacing.sm},
  leftTile: {transform: [{rotate: '-12deg'}]},
  rightTile: {transform: [{rotate: '12deg'}]},
});
