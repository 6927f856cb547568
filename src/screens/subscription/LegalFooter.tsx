import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/base/Text';
import {Touchable} from '../../components/controls/Touchable';
import {useOpenLink} from '../../hooks/useOpenLink';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {STORE_LINKS} from '../../services/billing/storeLinks';
import {spacing} from '../../themes/theme';
import type {Billing} from '../../types/billing';

function TextLink({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  return (
    <Touchable
      role="link"
      aria-label={label}
      onPress={onPress}
      style={styles.link}>
      <Text variant="caption" color="secondary" style={styles.linkLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

export function LegalFooter({
  provider,
}: Pick<Billing, 'provider'>): ReactElement {
  const {t} = useTranslation('subscription');
  const navigation = useRootNavigation();
  const openLink = useOpenLink();
  return (
    <View>
      <Text variant="caption" color="tertiary" isCentered>
        {t('legal.renewal')}
      </Text>
      <View style={styles.links}>
        <TextLink
          label={t('legal.terms')}
          onPress={() => openLink(STORE_LINKS[provider].termsUrl)}
        />
        <TextLink
          label={t('legal.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  link: {justifyContent: 'center', paddingHorizontal: spacing.md},
  linkLabel: {textDecorationLine: 'underline'},
});
