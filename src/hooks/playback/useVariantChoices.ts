import {createVariantChoice} from '../../services/playback/variants';
import {getItemKey} from '../../services/playlist/contentKey';
import type {Entry} from '../../types/library';
import type {VariantChoice} from '../../types/records';
import {useStores} from '../appContexts';

interface VariantChoices {
  getVariantChoice: (contentKey: string) => VariantChoice | undefined;
  saveVariantChoice: (contentKey: string, entry: Entry) => void;
}

/** The episodes of a show share one choice. */
export function useVariantChoices(): VariantChoices {
  const {getState} = useStores().variantChoices;
  return {
    getVariantChoice: contentKey =>
      getState().activeRecords.get(getItemKey(contentKey))?.value,
    saveVariantChoice: (contentKey, entry) =>
      getState().setValue(getItemKey(contentKey), createVariantChoice(entry)),
  };
}
