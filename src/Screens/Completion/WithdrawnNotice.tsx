import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Dialog} from '../../Components';
import {useAction, useWorkspace} from '../../hooks';

/** For a signed form whose stop has since been cancelled, reassigned or failed. */
export function WithdrawnNotice({stopId}: {stopId: string}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {proof} = useWorkspace();
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const discard = useAction(async () => {
    await proof.discard(stopId);
    navigation.goBack();
  });
  return (
    <>
      <Banner announce text={t('proof.form.withdrawn')} />
      <Button
        variant="dangerPlain"
        label={t('proof.form.discard')}
        onPress={() => setAsking(true)}
      />
      <Dialog
        visible={asking}
        icon="trash"
        tone="danger"
        title={t('proof.form.discardTitle')}
        message={t('proof.form.discardHelp')}
        onClose={close}>
        <Button label={t('proof.form.keep')} onPress={close} />
        <Button
          variant="danger"
          label={t('proof.form.discard')}
          busy={discard.busy}
          onPress={discard.run}
        />
      </Dialog>
    </>
  );
}
