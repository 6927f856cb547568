import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../../components/base/Icon';
import {Text} from '../../../components/base/Text';
import {Touchable} from '../../../components/controls/Touchable';
import {useOpenLink} from '../../../hooks/useOpenLink';
import {joinDetails} from '../../../i18n/formatText';
import {spacing} from '../../../themes/theme';
import type {MetadataSource} from '../../../types/metadata';

interface Props {
  source: MetadataSource;
}

/** Curated records have neither a URL nor a license, and need no further credit. */
export function SourceCredit({
  source: {name, license, url},
}: Props): ReactElement | null {
  const {t} = useTranslation('titles');
  const openLink = useOpenLink();
  const label = t('metadata.source', {source: joinDetails(name, license)});
  const text = (
    <Text variant="caption" color="tertiary" style={styles.text}>
      {label}
    </Text>
  );
  if (url === null) {
    return license === null ? null : text;
  }
  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={() => openLink(url)}
      style={styles.link}>
      {text}
      <Icon name="open-in-new" size={14} color="tertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  text: {flexShrink: 1},
});
