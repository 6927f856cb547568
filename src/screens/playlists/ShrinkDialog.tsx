import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {ConfirmDialog} from '../../components/overlays/ConfirmDialog';
import {useImportStore} from '../../hooks/appContexts';

/** Mounted above the navigator, because a refresh can finish on any screen. */
export function ShrinkDialog(): ReactElement | null {
  const {t} = useTranslation('playlists');
  const prompt = useStore(useImportStore(), state => state.shrinkPrompts[0]);
  if (!prompt) {
    return null;
  }
  const {resolve, ...shrink} = prompt;
  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <ConfirmDialog
        isVisible
        // UIKit refuses a second modal, and a sheet can be open when a refresh finishes.
        coverScreen={Platform.OS !== 'ios'}
        icon="playlist-minus"
        title={t('shrink.title')}
        message={t('shrink.message', shrink)}
        confirmLabel={t('shrink.confirm')}
        cancelLabel={t('shrink.cancel')}
        onConfirm={() => resolve(true)}
        onClose={() => resolve(false)}
      />
    </View>
  );
}
