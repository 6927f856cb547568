import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../themes/theme';
import {Icon, type IconName} from '../base/Icon';
import {Text} from '../base/Text';
import {Button} from '../controls/Button';
import {ButtonRow} from '../controls/ButtonRow';
import {ModalSurface, type ModalProps} from './ModalSurface';

interface Props extends ModalProps {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  isVisible,
  onClose,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ModalSurface
      isVisible={isVisible}
      onClose={onClose}
      position="center"
      style={styles.dialog}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={styles.content}>
        <View style={styles.icon}>
          <Icon name={icon} size={36} color="error" />
        </View>
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {message}
        </Text>
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={onClose}
          />
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
        </ButtonRow>
      </ScrollView>
    </ModalSurface>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 420,
    marginBottom: spacing.xxl,
    borderRadius: radii.xl,
  },
  scroll: {flexGrow: 0},
  content: {gap: spacing.lg, padding: spacing.xl},
  icon: {
    alignSelf: 'center',
    padding: 18,
    borderRadius: 36,
    backgroundColor: colors.surface.error,
  },
});
