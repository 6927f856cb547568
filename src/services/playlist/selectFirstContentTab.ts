import type {EntryCounts} from '../../types/playlist';

const CONTENT_TABS = [
  ['Channels', 'channelCount'],
  ['Movies', 'movieCount'],
  ['Shows', 'episodeCount'],
] as const;

export function selectFirstContentTab(
  reports: EntryCounts[],
): 'Channels' | 'Movies' | 'Shows' {
  const match = CONTENT_TABS.find(([, countName]) =>
    reports.some(report => report[countName] > 0),
  );
  return match?.[0] ?? 'Channels';
}
