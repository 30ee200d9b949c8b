import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, DiscardButton} from '../../Components';
import {useAction, useWorkspace} from '../../hooks';

/** For a signed form whose stop has since been cancelled, reassigned or failed. */
export function WithdrawnNotice({stopId}: {stopId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {proof} = useWorkspace();
  const discard = useAction(async () => {
    await proof.discard(stopId);
    navigation.goBack();
  });
  return (
    <>
      <Banner announce text={t('proof.form.withdrawn')} />
      <DiscardButton
        label={t('proof.form.discard')}
        title={t('proof.form.discardTitle')}
        message={t('proof.form.discardHelp')}
        keepLabel={t('proof.form.keep')}
        confirmLabel={t('proof.form.discard')}
        discard={discard}
      />
    </>
  );
}
