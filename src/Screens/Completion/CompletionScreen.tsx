import {CommonActions} from '@react-navigation/native';
import {useLayoutEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../Components';
import {standingOf} from '../../domain/draft/draft';
import {lastSignature} from '../../domain/draft/signing';
import {
  showToast,
  useAction,
  useAppSelector,
  useDependencies,
  useLanguage,
  useWorkspace,
} from '../../hooks';
import type {ScreenProps} from '../../Navigations/params';
import {selectStop} from '../../redux/selectors';
import type {OpenDraft} from '../../services/proof/types';
import {CompletionForm} from './CompletionForm';

export function CompletionScreen({
  route,
  navigation,
}: ScreenProps<'Completion'>): ReactElement {
  const {t} = useTranslation();
  const {stopId} = route.params;
  const {proof, day} = useWorkspace();
  const {haptics} = useDependencies().ports;
  const language = useLanguage();
  const open = useAppSelector(state => state.proof.drafts[stopId]);
  const stop = useAppSelector(state => selectStop(state, stopId));
  // Submitting ends the draft, and the form must not change while the screen slides away.
  const [leaving, setLeaving] = useState<OpenDraft>();

  useLayoutEffect(
    () => proof.begin(stopId, language),
    [proof, stopId, language],
  );

  /** The stop may have been opened from Today, and dispatch may have taken its route away. */
  function leaveFor(routeId: string): void {
    const stack = navigation.getState();
    const isOnPhone = day.state.get().routes.some(({id}) => id === routeId);
    const detail = {
      ...stack.routes.find(({name}) => name === 'Route'),
      name: 'Route',
      params: {routeId},
    };
    const routes = [
      ...stack.routes.slice(0, 1),
      ...(isOnPhone ? [detail] : []),
    ];
    navigation.dispatch(
      CommonActions.reset({...stack, routes, index: routes.length - 1}),
    );
  }

  const submit = useAction(async (entry: OpenDraft) => {
    setLeaving(entry);
    try {
      await proof.submit(stopId);
    } catch (error) {
      setLeaving(undefined);
      throw error;
    }
    haptics.play('success');
    showToast(t('proof.form.submitted'), 'success');
    leaveFor(entry.draft.visit.stop.routeId);
  });

  const entry = leaving ?? open;
  const standing =
    entry && !leaving ? standingOf(entry.draft, stop) : 'current';
  if (!entry || (standing === 'withdrawn' && !lastSignature(entry.draft))) {
    return (
      <Screen back title={t('proof.form.title')}>
        <EmptyState
          icon="swap-horizontal"
          tone="warning"
          title={t('proof.form.closed')}
          message={t('proof.form.closedHelp')}
        />
      </Screen>
    );
  }
  return (
    <CompletionForm
      {...entry}
      standing={standing}
      submitting={leaving !== undefined}
      onSubmit={() => leaving || submit.run(entry)}
    />
  );
}
