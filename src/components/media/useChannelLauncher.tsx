import {useMutation} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDatabase, useShowToast} from '../../hooks/appContexts';
import {useStartPlayback} from '../../hooks/billing/useStartPlayback';
import {useVariantChoices} from '../../hooks/playback/useVariantChoices';
import {selectVariant} from '../../services/playback/variants';
import {listEntries} from '../../services/playlist/listEntries';
import type {ChannelRow} from '../../types/library';
import {VariantSheet} from '../overlays/VariantSheet';
import {ChannelLogo} from './ChannelLogo';

interface ChannelLauncher {
  /** Keeps its identity across renders. */
  launchChannel: (row: ChannelRow) => void;
  /** Render it once per screen. */
  variantSheet: ReactNode;
}

/** Plays a channel with one variant at once, and asks among several. */
export function useChannelLauncher(): ChannelLauncher {
  const {t} = useTranslation();
  const database = useDatabase();
  const showToast = useShowToast();
  const startPlayback = useStartPlayback();
  const {getVariantChoice, saveVariantChoice} = useVariantChoices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function playChannel(
    {contentKey, playlistId}: ChannelRow,
    entryId?: string,
  ): void {
    startPlayback({contentKey, playlistId, entryId});
  }

  const {mutate, data} = useMutation({
    mutationFn: async (row: ChannelRow) => ({
      row,
      entries: await listEntries(database, row),
    }),
    onSuccess: ({row, entries}) => {
      Keyboard.dismiss();
      if (entries.length > 1) {
        setIsSheetVisible(true);
      } else {
        playChannel(row);
      }
    },
    onError: () => showToast({status: 'error', message: t('errors.loadTitle')}),
  });

  if (!data) {
    return {launchChannel: mutate, variantSheet: null};
  }
  const {row, entries} = data;
  const preferredEntry = selectVariant(
    entries,
    getVariantChoice(row.contentKey),
  );
  return {
    launchChannel: mutate,
    variantSheet: (
      <VariantSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={row.name}
        image={<ChannelLogo url={row.logoUrl} isCacheOnly />}
        entries={entries}
        selectedEntryId={preferredEntry?.id}
        icon="play-circle"
        onSelect={entry => {
          saveVariantChoice(row.contentKey, entry);
          playChannel(row, entry.id);
        }}
      />
    ),
  };
}
