import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useIsTextLarge} from '../../hooks/useIsTextLarge';
import {colors, radii, spacing} from '../../themes/theme';
import {Icon, type IconName} from '../base/Icon';
import {Text} from '../base/Text';
import {Button} from '../controls/Button';
import {ButtonRow} from '../controls/ButtonRow';
import {type ModalProps, ModalSurface} from './ModalSurface';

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
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  ...modalProps
}: Props): ReactElement {
  const {t} = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <ModalSurface {...modalProps} position="center" style={styles.dialog}>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scroll}
        contentContainerStyle={styles.content}>
        {!isTextLarge && (
          <View style={styles.icon}>
            <Icon name={icon} size={36} color="error" />
          </View>
        )}
        <Text
          variant={isTextLarge ? 'heading' : 'title'}
          role="heading"
          isCentered>
          {title}
        </Text>
        <Text color="secondary" isCentered>
          {message}
        </Text>
      </ScrollView>
      <View style={styles.buttons}>
        <ButtonRow>
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={modalProps.onClose}
          />
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
        </ButtonRow>
      </View>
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
  content: {gap: spacing.lg, padding: spacing.xl, paddingBottom: 0},
  buttons: {padding: spacing.xl, paddingTop: spacing.lg},
  icon: {
    alignSelf: 'center',
    padding: 18,
    borderRadius: 36,
    backgroundColor: colors.surface.error,
  },
});
