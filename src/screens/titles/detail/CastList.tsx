import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../../components/base/Text';
import {ChipGroup} from '../../../components/controls/ChipGroup';
import {cardStyles} from '../../../components/layout/Card';
import {useDependencies} from '../../../hooks/appContexts';
import {radii, spacing, tiles} from '../../../themes/theme';
import {ChipScroller} from '../ChipScroller';

const MAX_CAST_COUNT = 10;
const AVATAR_TILES = [tiles.blue, tiles.orange, tiles.violet];

function getInitials(name: string): string {
  const [first, ...others] = name.split(' ').map(([letter]) => letter);
  return [first, others.pop()].join('').toUpperCase();
}

function CastMember({
  name,
  index,
}: {
  name: string;
  index: number;
}): ReactElement {
  const {Gradient} = useDependencies();
  const tile = AVATAR_TILES[index % AVATAR_TILES.length] ?? tiles.blue;
  return (
    <View style={[cardStyles.card, styles.member]}>
      <Gradient
        colors={tile.gradient}
        direction="diagonal"
        style={styles.avatar}>
        <Text
          aria-hidden
          variant="badge"
          color={tile.textColor}
          allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      </Gradient>
      <Text variant="smallLabel" style={styles.name}>
        {name}
      </Text>
    </View>
  );
}

interface Props {
  names: string[];
  isSingleRow: boolean;
}

export function CastList({names, isSingleRow}: Props): ReactElement | null {
  const {t} = useTranslation('titles');
  if (names.length === 0) {
    return null;
  }
  const Container = isSingleRow ? ChipScroller : ChipGroup;
  return (
    <View style={styles.section}>
      <Text variant="heading" role="heading">
        {t('detail.cast')}
      </Text>
      <Container>
        {names.slice(0, MAX_CAST_COUNT).map((name, index) => (
          <CastMember key={index} name={name} index={index} />
        ))}
      </Container>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  member: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 3,
    paddingRight: spacing.md,
    borderRadius: radii.pill,
  },
  avatar: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.lg,
  },
  name: {flexShrink: 1},
});
