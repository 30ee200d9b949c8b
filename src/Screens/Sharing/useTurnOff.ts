import {useTranslation} from 'react-i18next';
import {showToast, useAction, useWorkspace} from '../../hooks';

/** Turns sharing off, and tells the driver that it is. */
export function useTurnOff(): () => Promise<boolean> {
  const {t} = useTranslation();
  const {tracking} = useWorkspace();
  return useAction(async () => {
    await tracking.turnOff();
    showToast(t('sharing.turnedOff'), 'success');
  }, t('sharing.turnOffUnsaved')).run;
}
