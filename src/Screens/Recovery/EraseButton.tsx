import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog} from '../../Components';
import {useAction, useSession} from '../../hooks';

/** The only way on when a database's key is lost for good. */
export function EraseButton(): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const [asking, setAsking] = useState(false);
  const keep = (): void => setAsking(false);
  const erase = useAction(
    () => session.signOut({discard: true}),
    t('account.signOut.failed'),
  );
  return (
    <>
      <Button
        variant="dangerPlain"
        label={t('account.recovery.erase.action')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        icon="trash"
        tone="danger"
        title={t('account.recovery.erase.title')}
        message={t('account.recovery.erase.help')}
        onClose={keep}>
        <Button label={t('account.recovery.erase.keep')} onPress={keep} />
        <Button
          variant="danger"
          label={t('account.signOut.confirmDiscard')}
          busy={erase.busy}
          onPress={erase.run}
        />
      </Dialog>
    </>
  );
}
