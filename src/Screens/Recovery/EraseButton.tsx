import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DiscardButton} from '../../Components';
import {useAction, useSession} from '../../hooks';

/** The only way on when a database's key is lost for good. */
export function EraseButton(): ReactElement {
  const {t} = useTranslation();
  const session = useSession();
  const erase = useAction(
    () => session.signOut({discard: true}),
    t('account.signOut.failed'),
  );
  return (
    <DiscardButton
      label={t('account.recovery.erase.action')}
      title={t('account.recovery.erase.title')}
      message={t('account.recovery.erase.help')}
      keepLabel={t('account.recovery.erase.keep')}
      confirmLabel={t('account.signOut.confirmDiscard')}
      discard={erase}
    />
  );
}
