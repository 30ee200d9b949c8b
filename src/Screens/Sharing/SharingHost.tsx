import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog, useOverlayTurn} from '../../Components';
import {useAnnouncement, useWorkspace} from '../../hooks';
import {useSharing} from './useSharing';
import {useTurnOff} from './useTurnOff';

/** What sharing needs on every screen: the end-of-day offer, spoken problems and the notification's words. */
export function SharingHost(): ReactElement {
  const {t} = useTranslation();
  const {tracking} = useWorkspace();
  const offerOff = useOverlayTurn(useSharing('offerOff'));
  const warning = useSharing('warnings')[0];
  const interruption = useSharing('interruption');
  const turnOff = useTurnOff();

  const title = t('sharing.notification.title');
  const text = t('sharing.notification.text');
  useEffect(
    () => tracking.setNotification({title, text}),
    [tracking, title, text],
  );

  // Spoken from here, so that it is heard once and on any screen.
  useAnnouncement(
    interruption
      ? t('sharing.stopped')
      : warning && t(`sharing.warning.${warning}.title`),
  );

  return (
    <Dialog
      visible={offerOff}
      icon="location"
      tone="info"
      title={t('sharing.dayDone.title')}
      message={t('sharing.dayDone.body')}
      onClose={tracking.declineOffer}>
      <Button label={t('sharing.dayDone.accept')} onPress={turnOff} />
      <Button
        variant="tonal"
        label={t('sharing.dayDone.decline')}
        onPress={tracking.declineOffer}
      />
    </Dialog>
  );
}
