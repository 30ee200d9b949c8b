import {useEffect, useState} from 'react';
import {SECOND} from '../../../src/domain/time';
import type {Operation} from '../../office/endpoints';
import {request} from '../../stack/request';

interface Polled<T> {
  value?: T;
  problem?: string;
}

/** Reads one of the dev server's endpoints, again a second after each answer. */
export function usePolled<T>(endpoint: string): Polled<T> {
  const [polled, setPolled] = useState<Polled<T>>({});

  useEffect(() => {
    let wanted = true;
    async function poll(): Promise<void> {
      const update = await request<T>(`/dev/${endpoint}`).then(
        value => ({value, problem: undefined}),
        (error: Error) => ({problem: error.message}),
      );
      if (wanted) {
        setPolled(before => ({...before, ...update}));
        setTimeout(poll, SECOND);
      }
    }
    poll();
    return () => {
      wanted = false;
    };
  }, [endpoint]);

  return polled;
}

/** Runs a dispatch operation, and shows the server's reason if it refuses. */
export async function operate(name: Operation, input: object): Promise<void> {
  await request(`/dev/${name}`, input).catch((error: Error) => {
    const refusal = document.getElementById('refusal') as HTMLElement;
    refusal.textContent = error.message;
    refusal.showPopover();
  });
}
