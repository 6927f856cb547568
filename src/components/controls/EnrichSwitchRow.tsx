import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {usePreference} from '../../hooks/usePreference';
import {SwitchRow} from './SwitchRow';

export function EnrichSwitchRow(): ReactElement {
  const {t} = useTranslation('settings');
  const [isEnabled, setIsEnabled] = usePreference('enrichEnabled');
  return (
    <SwitchRow
      icon="auto-fix"
      iconColor="orange"
      label={t('enrich.label')}
      description={t('enrich.description')}
      isOn={isEnabled}
      onChange={setIsEnabled}
    />
  );
}
