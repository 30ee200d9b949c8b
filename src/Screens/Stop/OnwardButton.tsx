import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../Components';
import type {Stop} from '../../domain/stop';

/** Leads to the next stop, or to Today when none is left. */
export function OnwardButton({next}: {next?: Stop}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return next ? (
    <Button
      label={t('stop.goTo', {sequence: next.sequence})}
      onPress={() => navigation.navigate('Stop', {stopId: next.id})}
    />
  ) : (
    <Button
      label={t('stop.backToToday')}
      onPress={() =>
        navigation.dispatch(StackActions.popTo('Tabs', {screen: 'Today'}))
      }
    />
  );
}
