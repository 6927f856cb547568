import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {colors, radii, spacing} from '../../themes/theme';

interface Props {
  children: ReactNode;
}

export function Card({children}: Props): ReactElement {
  return <View style={[cardStyles.card, cardStyles.padded]}>{children}</View>;
}

/** A card of rows with a divider between them. */
export function ListCard({children}: Props): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={cardStyles.card}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export const cardStyles = StyleSheet.create({
  card: {
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.line.divider,
    backgroundColor: colors.surface.subtle,
    overflow: 'hidden',
  },
  padded: {padding: spacing.lg, gap: spacing.lg},
  selected: {
    borderColor: colors.accent.primary,
    backgroundColor: colors.surface.selected,
  },
});
