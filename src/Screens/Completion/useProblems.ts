import {useRef, useState, type RefCallback, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, type ScrollView, type View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {
  findProblems,
  findSigningProblems,
  type FormSection,
  type ProblemCode,
} from '../../domain/draft/problems';
import type {Draft} from '../../domain/draft/types';
import {LIMITS} from '../../domain/limits';
import {useDependencies} from '../../hooks';

const CHECKS = {sign: findSigningProblems, submit: findProblems};
type Step = keyof typeof CHECKS;

/** A form's problems stay out of sight until the driver tries a step that they block. */
export interface Problems {
  count: number;
  has(code: ProblemCode, itemId?: string): boolean;
  message(
    code: Exclude<ProblemCode, 'unanswered' | 'nothingDone'>,
    itemId?: string,
  ): string | null;
  /** If the step is blocked, shows why and scrolls there. */
  allow(step: Step): boolean;
  scrollRef: RefObject<ScrollView | null>;
  /** The `ref` of a section, which must be a direct child of the scroll view. */
  place(section: FormSection): RefCallback<View>;
}

export interface SectionProps {
  draft: Draft;
  problems: Problems;
}

export function useProblems(draft: Draft): Problems {
  const {t} = useTranslation();
  const {haptics} = useDependencies().ports;
  const animated = !useReducedMotion();
  const [blocked, setBlocked] = useState<Step | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const sections = useRef<Partial<Record<FormSection, View | null>>>({});
  const shown = blocked ? CHECKS[blocked](draft) : [];
  const has: Problems['has'] = (code, itemId) =>
    shown.some(
      problem => problem.code === code && problem.itemId === (itemId ?? null),
    );

  return {
    count: shown.length,
    has,
    message: (code, itemId) =>
      has(code, itemId) ? t(`proof.problems.${code}`, LIMITS) : null,
    allow(step) {
      const [first] = CHECKS[step](draft);
      Keyboard.dismiss();
      setBlocked(first ? step : null);
      if (first) {
        haptics.play('warning');
        sections.current[first.section]?.measure((_, y) =>
          scrollRef.current?.scrollTo({y, animated}),
        );
      }
      return !first;
    },
    scrollRef,
    place: section => view => {
      sections.current[section] = view;
    },
  };
}
