import type {NavigatorScreenParams} from '@react-navigation/native';
import type {StackScreenProps} from '@react-navigation/stack';
import type {LocalFile} from './playlist';

export interface PlaybackRequest {
  /** The key of a channel, movie or episode. */
  contentKey: string;
  /** Restricts a channel's variants to one playlist. */
  playlistId?: string;
  /** Defaults to the remembered variant, then to the best quality. */
  entryId?: string;
  /** Ignores the saved position. */
  startOver?: boolean;
}

export type TabParamList = {
  Channels: undefined;
  Movies: undefined;
  Shows: undefined;
  Favorites: undefined;
  Recents: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  /** Renders Welcome while no playlist exists, and the tabs otherwise. */
  Home: NavigatorScreenParams<TabParamList> | undefined;
  AddPlaylist: {sourceType: 'url' | 'file'; url?: string; file?: LocalFile};
  PlaylistDetail: {playlistId: string};
  EditPlaylist: {playlistId: string};
  /** A null group lists all channels. */
  ChannelList: {group: string | null};
  MovieDetail: {contentKey: string};
  ShowDetail: {contentKey: string};
  Search: undefined;
  Player: PlaybackRequest;
  /** pendingRequest starts playing after a successful purchase or restore. */
  Paywall: {pendingRequest?: PlaybackRequest};
  StandaloneSettings: undefined;
  Privacy: undefined;
  Backup: undefined;
  About: undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  StackScreenProps<RootStackParamList, Name>;
