import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../Components';
import type {Stop} from '../../domain/stop';

export function GoToStopButton({stop}: {stop: Stop}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('stop.goTo', {sequence: stop.sequence})}
      onPress={() => navigation.navigate('Stop', {stopId: stop.id})}
    />
  );
}
