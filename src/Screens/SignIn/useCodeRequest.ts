import {RESEND_AFTER} from '../../domain/signIn';
import {SECOND} from '../../domain/time';
import {useAction, useDependencies, useSession} from '../../hooks';
import type {Action} from '../../hooks/useAction';
import type {SignInProblem} from '../../services/session/types';

interface Outcomes {
  onSent(resendAt: number): void;
  onProblem(problem: SignInProblem | null): void;
}

export function useCodeRequest(
  email: string,
  {onSent, onProblem}: Outcomes,
): Action<[]> {
  const session = useSession();
  const {clock} = useDependencies().ports;
  return useAction(async () => {
    onProblem(null);
    const problem = await session.requestCode(email);
    if (problem === null) {
      onSent(clock.now() + RESEND_AFTER);
    } else if (problem.reason === 'resend_too_soon') {
      // A code went out moments ago and still works.
      onSent(clock.now() + (problem.retryAfterSeconds ?? 0) * SECOND);
    } else {
      onProblem(problem);
    }
  });
}
