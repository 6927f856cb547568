import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/layout/Card';
import {ScrollScreen} from '../../components/layout/Screen';
import {StackHeader} from '../../components/layout/StackHeader';
import {TextRow} from '../../components/layout/TextRow';
import {joinDetails} from '../../i18n/formatText';
import licenses from './licenses.json';

export function LicensesScreen(): ReactElement {
  const {t} = useTranslation('settings');
  return (
    <ScrollScreen header={<StackHeader title={t('about.licenses')} />}>
      <ListCard>
        {licenses.map(({name, version, license, copyright}) => (
          <TextRow
            key={name}
            label={name}
            description={joinDetails(version, license, copyright)}
          />
        ))}
      </ListCard>
    </ScrollScreen>
  );
}
