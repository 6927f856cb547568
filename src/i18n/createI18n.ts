import {createInstance, type i18n} from 'i18next';
import channels from './locales/en/channels.json';
import common from './locales/en/common.json';
import lists from './locales/en/lists.json';
import player from './locales/en/player.json';
import playlists from './locales/en/playlists.json';
import privacy from './locales/en/privacy.json';
import search from './locales/en/search.json';
import settings from './locales/en/settings.json';
import subscription from './locales/en/subscription.json';
import sync from './locales/en/sync.json';
import titles from './locales/en/titles.json';

const ENGLISH_RESOURCES = {
  channels,
  common,
  lists,
  player,
  playlists,
  privacy,
  search,
  settings,
  subscription,
  sync,
  titles,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_RESOURCES;
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    defaultNS: 'common',
    resources: {en: ENGLISH_RESOURCES},
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would be visible.
    interpolation: {escapeValue: false},
  });
  return instance;
}
