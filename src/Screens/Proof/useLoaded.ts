import {useEffect, useReducer, useState} from 'react';

interface Loaded<T> {
  /** Missing while it loads, and after a failure. */
  value?: T;
  failed: boolean;
  retry(): void;
}

/** Holds what `load` resolves for as long as the component shows it. Memoize `load`. */
export function useLoaded<T>(load: () => Promise<T>): Loaded<T> {
  const [tries, retry] = useReducer((count: number) => count + 1, 0);
  const [outcome, setOutcome] = useState<Omit<Loaded<T>, 'retry'>>({
    failed: false,
  });
  useEffect(() => {
    let wanted = true;
    setOutcome({failed: false});
    load().then(
      value => wanted && setOutcome({value, failed: false}),
      () => wanted && setOutcome({failed: true}),
    );
    return () => {
      wanted = false;
    };
  }, [load, tries]);
  return {...outcome, retry};
}
