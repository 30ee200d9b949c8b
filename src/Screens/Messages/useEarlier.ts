import {useEffect, useState} from 'react';
import {useAppSelector, useWorkspace} from '../../hooks';

/** Loads the open thread's next page when asked, and again once a failed one's connection is back. */
export function useEarlier(): {failed: boolean; ask(): void} {
  const {messages} = useWorkspace();
  const online = useAppSelector(state => state.sync.online);
  const [phase, setPhase] = useState<'idle' | 'loading' | 'failed'>('idle');

  useEffect(() => {
    if (phase === 'loading') {
      messages.showEarlier().then(shown => setPhase(shown ? 'idle' : 'failed'));
    }
  }, [messages, phase]);

  useEffect(() => {
    if (online) {
      setPhase(last => (last === 'failed' ? 'loading' : last));
    }
  }, [online]);

  return {failed: phase === 'failed', ask: () => setPhase('loading')};
}
