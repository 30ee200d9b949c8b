import {useNavigation} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Dialog, FieldError} from '../../Components';
import {useAction, useAppSelector, useSession, useWorkspace} from '../../hooks';
import {unsentWork} from './unsentWork';

const LOOKS = {
  clean: {icon: 'log-out', tone: 'info'},
  unsent: {icon: 'cloud-upload', tone: 'warning'},
  discard: {icon: 'trash', tone: 'danger'},
} as const;

export function SignOutDialog({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const {sync} = useWorkspace();
  const pending = useAppSelector(state => state.sync.pendingByType);
  const drafts = useAppSelector(state => state.proof.signedDrafts);
  const [stuck, setStuck] = useState(false);
  const [discarding, setDiscarding] = useState(false);
  // A sync can take minutes, and the driver may close the dialog and go back to work meanwhile.
  const wanted = useRef(true);

  function stay(): void {
    wanted.current = false;
    onClose();
  }

  const leave = useAction(async () => {
    setStuck(false);
    if (!(await session.signOut({discard: false}))) {
      await sync.syncNow();
      setStuck(wanted.current && !(await session.signOut({discard: false})));
    }
  }, t('account.signOut.failed'));
  const discard = useAction(
    () => session.signOut({discard: true}),
    t('account.signOut.failed'),
  );

  const lines = unsentWork(pending, drafts.length).map(({group, count}) =>
    t(`account.signOut.work.${group}`, {count}),
  );
  const asking = lines.length > 0 ? 'unsent' : 'clean';
  const stage = discarding ? 'discard' : asking;
  const [draft] = drafts;

  return (
    <Dialog
      visible
      {...LOOKS[stage]}
      title={t(`account.signOut.${stage}.title`)}
      message={t(`account.signOut.${stage}.help`)}
      onClose={stay}>
      {lines.length > 0 && (
        <Banner icon="phone-portrait" text={lines.join('\n')} />
      )}
      <FieldError
        message={
          stuck && stage === 'unsent' ? t('account.signOut.stuck') : null
        }
      />
      {!discarding &&
        (draft ? (
          <Button
            label={t('account.signOut.openDraft')}
            onPress={() => {
              stay();
              navigation.navigate('Completion', {stopId: draft.stopId});
            }}
          />
        ) : (
          <Button
            label={t(
              stage === 'clean'
                ? 'account.signOut.action'
                : 'account.signOut.syncFirst',
            )}
            busy={leave.busy}
            onPress={leave.run}
          />
        ))}
      <Button
        variant={discarding ? 'primary' : 'tonal'}
        label={t('account.signOut.stay')}
        onPress={stay}
      />
      {stage === 'unsent' && (
        <Button
          variant="dangerPlain"
          label={t('account.signOut.chooseDiscard')}
          onPress={() => setDiscarding(true)}
        />
      )}
      {discarding && (
        <Button
          variant="danger"
          label={t('account.signOut.confirmDiscard')}
          busy={discard.busy}
          onPress={discard.run}
        />
      )}
    </Dialog>
  );
}
