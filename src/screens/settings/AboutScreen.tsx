import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {version} from '../../../package.json';
import {AppLogo} from '../../components/base/AppLogo';
import {Text} from '../../components/base/Text';
import {LinkRow} from '../../components/controls/LinkRow';
import {ListRow} from '../../components/controls/ListRow';
import {Notice} from '../../components/feedback/Notice';
import {ListCard} from '../../components/layout/Card';
import {ScrollScreen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {StackHeader} from '../../components/layout/StackHeader';
import {spacing} from '../../themes/theme';
import type {RootScreenProps} from '../../types/navigation';

const CREDIT_LINKS = [
  {name: 'omdb', url: 'https://www.omdb.org'},
  {name: 'wikipedia', url: 'https://en.wikipedia.org'},
  {name: 'tvmaze', url: 'https://www.tvmaze.com'},
  {name: 'ccBy', url: 'https://creativecommons.org/licenses/by/2.0/de/'},
  {name: 'ccBySa', url: 'https://creativecommons.org/licenses/by-sa/4.0/'},
] as const;
const VLC_SOURCE_URL = 'https://code.videolan.org/videolan';

export function AboutScreen({
  navigation,
}: RootScreenProps<'About'>): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  return (
    <ScrollScreen header={<StackHeader title={t('about.title')} />}>
      <View style={styles.brand}>
        <AppLogo size={80} />
        <Text variant="largeTitle">{t('common:appName')}</Text>
        <Text variant="smallBody" color="tertiary">
          {t('about.version', {version})}
        </Text>
      </View>
      <Notice
        status="info"
        title={t('about.noContentTitle')}
        message={t('about.noContentMessage')}
      />
      <Section
        title={t('about.creditsTitle')}
        footnote={t('about.creditsFootnote')}>
        <ListCard>
          {CREDIT_LINKS.map(({name, url}) => (
            <LinkRow
              key={name}
              label={t(`about.credits.${name}.label`)}
              description={t(`about.credits.${name}.description`)}
              url={url}
            />
          ))}
        </ListCard>
      </Section>
      <Section
        title={t('about.softwareTitle')}
        footnote={t('about.vlcFootnote')}>
        <ListCard>
          <ListRow
            label={t('about.licenses')}
            onPress={() => navigation.navigate('Licenses')}
          />
          <LinkRow label={t('about.vlc')} url={VLC_SOURCE_URL} />
        </ListCard>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  brand: {alignItems: 'center', gap: spacing.xs},
});
