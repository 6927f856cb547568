import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {hasHttpScheme} from '../services/urls/urlSyntax';
import {useShowToast} from './appContexts';

/** Opens an http or https URL outside the app. Other schemes are refused. */
export function useOpenLink(): (url: string) => void {
  const {t} = useTranslation();
  const showToast = useShowToast();

  function showFailure(): void {
    showToast({status: 'error', message: t('errors.linkFailed')});
  }

  return url => {
    if (hasHttpScheme(url)) {
      Linking.openURL(url).catch(showFailure);
    } else {
      showFailure();
    }
  };
}
