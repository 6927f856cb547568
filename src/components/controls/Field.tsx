import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../../hooks/accessibility';
import {Text} from '../base/Text';

interface Props {
  label: string;
  errorMessage?: string | null;
  children: ReactNode;
}

/** A form control with its label above and its error below. */
export function Field({label, errorMessage, children}: Props): ReactElement {
  useAnnouncement(errorMessage);
  return (
    <View style={styles.field}>
      <Text variant="smallLabel" color="secondary" aria-hidden>
        {label}
      </Text>
      {children}
      {errorMessage ? (
        <Text variant="caption" color="error" role="alert">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: 6},
});
