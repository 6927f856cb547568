import type {ReactNode} from 'react';
import {useCloudSync} from './useCloudSync';
import {useRecordMatching} from './useRecordMatching';

export function CloudSyncProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  useCloudSync();
  useRecordMatching();
  return children;
}
