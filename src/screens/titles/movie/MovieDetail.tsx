import type {ReactElement} from 'react';
import {useStore} from 'zustand';
import {useStores} from '../../../hooks/appContexts';
import {useFormatters} from '../../../hooks/useFormatters';
import type {TitleDetails} from '../../../types/metadata';
import {DetailLayout} from '../detail/DetailLayout';
import {MovieControls} from './MovieControls';

export function MovieDetail({details}: {details: TitleDetails}): ReactElement {
  const {formatDuration} = useFormatters();
  // The duration is known only after the movie has been played.
  const durationSec = useStore(
    useStores().progress,
    state =>
      state.activeRecords.get(details.title.contentKey)?.value.durationSec,
  );
  return (
    <DetailLayout
      details={details}
      lengthText={durationSec ? formatDuration(durationSec) : null}
      controls={<MovieControls details={details} />}
    />
  );
}
