import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../Components';
import {useAppSelector, useTimeFormat, useWorkspace} from '../../hooks';

/** Leads back to each signature that was never submitted, and reopens a form that the app was killed in. */
export function SignedDraftsNotice(): ReactElement {
  const {t} = useTranslation();
  const format = useTimeFormat();
  const navigation = useNavigation();
  const {proof} = useWorkspace();
  const signed = useAppSelector(state => state.proof.signedDrafts);
  const today = useAppSelector(state => state.day.today);

  useEffect(() => {
    const stopId = proof.takeInterrupted();
    if (stopId !== null) {
      navigation.navigate('Completion', {stopId});
    }
  }, [proof, navigation]);

  return (
    <>
      {signed.map(({stopId, recipientName, signedAt}) => (
        <Banner
          key={stopId}
          icon="create"
          title={t('proof.unsubmitted.title')}
          text={`${recipientName} · ${format.recent(signedAt, today)}`}
          action={{
            label: t('proof.unsubmitted.open'),
            onPress: () => navigation.navigate('Completion', {stopId}),
          }}
        />
      ))}
    </>
  );
}
