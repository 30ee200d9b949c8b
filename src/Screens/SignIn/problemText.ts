import type {TFunction} from 'i18next';
import type {SignInProblem} from '../../services/session/types';

export function problemText(t: TFunction, problem: SignInProblem): string {
  switch (problem.reason) {
    case 'wrong_code':
      return t('signIn.problem.wrong_code', {count: problem.guessesLeft ?? 1});
    case 'address_limit':
    case 'caller_limit':
      return t(`signIn.problem.${problem.reason}`, {
        count: Math.ceil((problem.retryAfterSeconds ?? 1) / 60),
      });
    default:
      return t(`signIn.problem.${problem.reason}`);
  }
}
