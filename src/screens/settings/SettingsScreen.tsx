import {useRoute} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EnrichSwitchRow} from '../../components/controls/EnrichSwitchRow';
import {ListRow} from '../../components/controls/ListRow';
import {ListCard} from '../../components/layout/Card';
import {ScrollScreen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {StackHeader} from '../../components/layout/StackHeader';
import {TabHeader} from '../../components/layout/TabHeader';
import {useRootNavigation} from '../../hooks/useRootNavigation';
import {ClearCacheRow} from './ClearCacheRow';
import {CloudSyncSection} from './CloudSyncSection';
import {PlaylistsSection} from './PlaylistsSection';
import {SubscriptionSection} from './SubscriptionSection';

/** A tab, and also a stack screen that Welcome opens. */
export function SettingsScreen(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const navigation = useRootNavigation();
  const Header = useRoute().name === 'Settings' ? TabHeader : StackHeader;
  return (
    <ScrollScreen header={<Header title={t('common:tabs.Settings')} />}>
      <PlaylistsSection />
      <Section title={t('library')}>
        <ListCard>
          <EnrichSwitchRow />
          <ClearCacheRow />
        </ListCard>
      </Section>
      <CloudSyncSection />
      <SubscriptionSection />
      <ListCard>
        <ListRow
          icon="backup-restore"
          label={t('backup')}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="shield-lock"
          label={t('privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="information"
          label={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </ScrollScreen>
  );
}
