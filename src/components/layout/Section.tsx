import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../themes/theme';
import {Text} from '../base/Text';

export function SectionHeading({title}: {title: string}): ReactElement {
  return (
    <Text
      variant="badge"
      color="tertiary"
      role="heading"
      style={styles.heading}>
      {title}
    </Text>
  );
}

interface Props {
  title: string;
  footnote?: string;
  children: ReactNode;
}

export function Section({title, footnote, children}: Props): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="tertiary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {gap: spacing.sm},
  heading: {
    paddingHorizontal: spacing.xs,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  footnote: {paddingHorizontal: spacing.xs},
});
