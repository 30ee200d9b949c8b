import {useEffect, useRef, useState} from 'react';
import type {TargetLanguage} from '../../domain/translation';
import {useWorkspace} from '../../hooks';
import type {TranslationProblem} from '../../services/messages/types';

interface Translator {
  busy: boolean;
  problem: TranslationProblem | null;
  /** Resolves `null` if it failed, was already running, or the text or language changed meanwhile. */
  run(): Promise<{text: string; language: TargetLanguage} | null>;
}

export function useTranslator(
  text: string,
  language: TargetLanguage | null,
): Translator {
  const {messages} = useWorkspace();
  const [phase, setPhase] = useState<TranslationProblem | 'waiting' | null>(
    null,
  );
  const request = useRef<Promise<unknown> | null>(null);

  useEffect(
    () => () => {
      request.current = null;
      setPhase(null);
    },
    [text, language],
  );

  return {
    busy: phase === 'waiting',
    problem: phase === 'waiting' ? null : phase,
    async run() {
      if (request.current || !language) {
        return null;
      }
      const asked = messages.translate(text, language);
      request.current = asked;
      setPhase('waiting');
      const outcome = await asked;
      if (request.current !== asked) {
        return null;
      }
      request.current = null;
      setPhase('problem' in outcome ? outcome.problem : null);
      return 'problem' in outcome
        ? null
        : {text: outcome.translatedText, language};
    },
  };
}
