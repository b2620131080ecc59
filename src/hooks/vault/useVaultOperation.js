import {useMutation} from '@tanstack/react-query';
import {throttle} from 'es-toolkit';
import {useEffect, useRef, useState} from 'react';
import {useKeepAwake} from '../useKeepAwake';

const PROGRESS_INTERVAL_MS = 100;

/** A mutation around `runOperation({signal, onProgress})`, with its progress. Unmounting cancels it. */
export function useVaultOperation(runOperation, options) {
  const controllerRef = useRef(null);
  const [progress, setProgress] = useState(null);
  const mutation = useMutation({
    ...options,
    mutationFn() {
      controllerRef.current = new AbortController();
      setProgress(null);
      const onProgress = throttle(setProgress, PROGRESS_INTERVAL_MS);
      return runOperation({signal: controllerRef.current.signal, onProgress});
    },
  });
  // A screen timeout would lock the vault and so cancel the operation.
  useKeepAwake(mutation.isPending);
  useEffect(() => () => controllerRef.current?.abort(), []);
  return {...mutation, progress, cancel: () => controllerRef.current?.abort()};
}
