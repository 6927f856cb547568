import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState, Platform} from 'react-native';
import {
  isAmbiguousSourceUrl,
  parseSourceUrl,
} from '../../services/urls/sourceUrl';
import {useDependencies, useShowToast} from '../appContexts';

interface ClipboardUrl {
  hasUrl: boolean;
  pasteUrl: () => void;
}

export function useClipboardUrl(onPaste: (url: string) => void): ClipboardUrl {
  const {t} = useTranslation('playlists');
  const {clipboard} = useDependencies();
  const showToast = useShowToast();
  const [hasUrl, setHasUrl] = useState(false);

  useFocusEffect(
    useCallback(() => {
      const checkClipboard = (): void =>
        void clipboard.hasUrl().then(setHasUrl);
      checkClipboard();
      // Android allows clipboard access only once the window has focus.
      const eventName = Platform.OS === 'android' ? 'focus' : 'change';
      const subscription = AppState.addEventListener(eventName, checkClipboard);
      return () => subscription.remove();
    }, [clipboard]),
  );

  async function pasteUrl(): Promise<void> {
    const text = (await clipboard.readText()).trim();
    const isAddress = parseSourceUrl(text) || isAmbiguousSourceUrl(text);
    // A link is often copied together with the message around it.
    const url = isAddress ? text : /https?:\/\/\S+/i.exec(text)?.[0];
    if (url) {
      onPaste(url);
    } else {
      showToast({status: 'info', message: t('form.noLinkCopied')});
    }
  }

  return {hasUrl, pasteUrl: () => void pasteUrl()};
}
