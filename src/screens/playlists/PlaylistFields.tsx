import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/base/Icon';
import {Text} from '../../components/base/Text';
import {Field} from '../../components/controls/Field';
import {IconButton} from '../../components/controls/IconButton';
import {ListRow} from '../../components/controls/ListRow';
import {TextField} from '../../components/controls/TextField';
import {ListCard} from '../../components/layout/Card';
import {useClipboardUrl} from '../../hooks/playlists/useClipboardUrl';
import {spacing} from '../../themes/theme';
import type {LocalFile} from '../../types/playlist';

const MAX_NAME_LENGTH = 100;

interface TextFieldProps {
  value: string;
  editable?: boolean;
  errorMessage: string | null;
  onChangeText: (text: string) => void;
}

export function NameField(props: TextFieldProps): ReactElement {
  const {t} = useTranslation('playlists');
  return (
    <TextField
      {...props}
      icon="tag-outline"
      label={t('form.name')}
      placeholder={t('form.namePlaceholder')}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
    />
  );
}

export function UrlField(props: TextFieldProps): ReactElement {
  const {t} = useTranslation('playlists');
  const {hasUrl, pasteUrl} = useClipboardUrl(props.onChangeText);
  const canPaste = hasUrl && props.value === '';
  return (
    <TextField
      {...props}
      icon="web"
      label={t('form.urlLabel')}
      placeholder={t('form.urlPlaceholder')}
      inputMode="url"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      accessory={
        canPaste && (
          <IconButton
            icon="content-paste"
            color="accent"
            background="none"
            label={t('welcome.pasteLink')}
            onPress={pasteUrl}
          />
        )
      }
    />
  );
}

interface FileFieldProps {
  file: LocalFile | undefined;
  editable: boolean;
  errorMessage: string | null;
  onPress: () => void;
}

export function FileField({
  file,
  editable,
  errorMessage,
  onPress,
}: FileFieldProps): ReactElement {
  const {t} = useTranslation('playlists');
  return (
    <Field label={t('form.fileLabel')} errorMessage={errorMessage}>
      <ListCard>
        <ListRow
          icon={file ? 'file-document' : 'file-import'}
          iconColor="orange"
          label={file?.displayName ?? t('form.chooseFile')}
          description={file && t('form.chooseAnotherFile')}
          disabled={!editable}
          onPress={onPress}
        />
      </ListCard>
    </Field>
  );
}

export function StorageNote(): ReactElement {
  const {t} = useTranslation('playlists');
  return (
    <View style={styles.note}>
      <Icon name="lock-outline" size={16} color="tertiary" />
      <Text variant="caption" color="tertiary" style={styles.noteText}>
        {t('form.storedLocally')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  noteText: {flex: 1},
});
