import {useState} from 'react';
import {useServiceEvents} from '../useServiceEvents';
import {useServiceQuery} from '../useServiceQuery';
import {useServices} from '../useServices';

const REFRESH_EVENTS = ['compressionChanged'];

export function useCompressionSummary(kind) {
  return useServiceQuery(
    ['compressionSummary', kind],
    ({compression}) => compression.getSummary(kind),
    {refreshOn: REFRESH_EVENTS},
  );
}

/** Loads `{batch}` while a batch is open, and `{batch, candidates, isSupported}` otherwise. */
export function useCompressionState(kind) {
  return useServiceQuery(
    ['compressionState', kind],
    async ({compression}) => {
      const batch = await compression.getBatch(kind);
      return batch.phase === 'idle'
        ? {
            batch,
            candidates: await compression.listCandidates(kind),
            isSupported: await compression.isKindSupported(kind),
          }
        : {batch};
    },
    {refreshOn: REFRESH_EVENTS},
  );
}

/** The running job's progress, from 0 to 1. Only the calling component renders again when it changes. */
export function useJobProgress(kind) {
  const {compression} = useServices();
  const [progress, setProgress] = useState(() => compression.getProgress(kind));
  useServiceEvents(['compressionProgressChanged'], () =>
    setProgress(compression.getProgress(kind)),
  );
  return progress;
}
