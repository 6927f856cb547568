import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip} from '../../components/controls/Chip';
import {useTabRole} from '../../hooks/useTabRole';
import {colors, radii} from '../../themes/theme';
import type {Playlist} from '../../types/playlist';

const SOURCE_TYPES = [
  {type: 'url', icon: 'link-variant'},
  {type: 'file', icon: 'file-outline'},
] as const;

interface Props {
  value: Playlist['sourceType'];
  editable: boolean;
  onChange: (sourceType: Playlist['sourceType']) => void;
}

export function SourceTypeTabs({
  value,
  editable,
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation('playlists');
  const getTabRole = useTabRole(SOURCE_TYPES.length);
  return (
    <View role="tablist" style={styles.tabs}>
      {SOURCE_TYPES.map(({type, icon}, index) => (
        <Chip
          key={type}
          {...getTabRole(index)}
          icon={icon}
          label={t(`form.${type}`)}
          isSelected={type === value}
          disabled={!editable}
          onPress={() => onChange(type)}
          style={[styles.tab, type !== value && styles.unselected]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.md + 2,
    backgroundColor: colors.surface.inset,
  },
  tab: {flex: 1, borderRadius: radii.md, borderWidth: 0},
  unselected: {backgroundColor: 'transparent'},
});
