import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/layout/Card';
import {InfoRow} from '../../components/layout/InfoRow';
import {ScrollScreen} from '../../components/layout/Screen';
import {Section} from '../../components/layout/Section';
import {StackHeader} from '../../components/layout/StackHeader';
import {DeletionRow} from './DeletionRow';
import {SummaryCard} from './SummaryCard';

const LOCAL_TOPICS = [
  {name: 'playlists', icon: 'playlist-play'},
  {name: 'activity', icon: 'heart'},
] as const;

const OUTBOUND_TOPICS = [
  {name: 'streams', icon: 'server-network'},
  {name: 'titles', icon: 'auto-fix'},
  {name: 'images', icon: 'image'},
  {name: 'sync', icon: 'cloud'},
  {name: 'receivers', icon: 'cast'},
  {name: 'castAnalytics', icon: 'chart-box'},
  {name: 'billing', icon: 'star-four-points'},
] as const;

export function PrivacyScreen(): ReactElement {
  const {t} = useTranslation('privacy');
  return (
    <ScrollScreen header={<StackHeader title={t('title')} />}>
      <SummaryCard
        icon="shield-lock"
        title={t('summary.title')}
        message={t('summary.message')}
      />
      <Section title={t('local.title')}>
        <ListCard>
          {LOCAL_TOPICS.map(({name, icon}) => (
            <InfoRow
              key={name}
              icon={icon}
              iconColor="success"
              title={t(`local.${name}.title`)}
              detail={t(`local.${name}.detail`)}
            />
          ))}
        </ListCard>
      </Section>
      <Section title={t('deletion.title')}>
        <ListCard>
          <DeletionRow scope="history" />
          <DeletionRow scope="allData" />
        </ListCard>
      </Section>
      <Section title={t('outbound.title')} footnote={t('outbound.footnote')}>
        <ListCard>
          {OUTBOUND_TOPICS.map(({name, icon}) => (
            <InfoRow
              key={name}
              icon={icon}
              title={t(`outbound.${name}.title`)}
              detail={t(`outbound.${name}.detail`)}
            />
          ))}
        </ListCard>
      </Section>
    </ScrollScreen>
  );
}
