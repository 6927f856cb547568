/** Pages that the app stores publish. */
export const STORE_LINKS = {
  appStore: {
    termsUrl:
      'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
  },
  googlePlay: {
    termsUrl: 'https://play.google.com/about/play-terms/',
    subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
  },
} as const;
