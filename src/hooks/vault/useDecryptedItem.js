import {useEffect, useState} from 'react';
import {useServices} from '../useServices';

const FRACTION_STEPS = 50;

/** Decrypts an item for display. Its plaintext file is removed when the component unmounts. */
export function useDecryptedItem(itemId) {
  const {vault} = useServices();
  const [outcome, setOutcome] = useState({});
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const onProgress = exactFraction =>
      setFraction(Math.floor(exactFraction * FRACTION_STEPS) / FRACTION_STEPS);
    const opening = vault
      .openItem(itemId, {signal: controller.signal, onProgress})
      .catch(error => ({error}));
    opening.then(
      ({uri, error}) => !controller.signal.aborted && setOutcome({uri, error}),
    );
    return () => {
      controller.abort();
      opening.then(({release}) => release?.());
    };
  }, [vault, itemId]);

  return {...outcome, fraction};
}
