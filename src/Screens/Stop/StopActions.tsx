import {useNavigation, useRoute} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../Components';
import type {Stop} from '../../domain/stop';
import {stopInHand} from '../../domain/tally';
import {useAppSelector, useWorkspace} from '../../hooks';
import type {ScreenProps} from '../../Navigations/params';
import {selectRouteStops} from '../../redux/selectors';
import {CannotCompleteSheet} from './CannotCompleteSheet';
import {OnwardButton} from './OnwardButton';
import {useStatusChange} from './useStatusChange';

type Navigation = ScreenProps<'Stop'>['navigation'];

function OnTheWay({stop}: {stop: Stop}): ReactElement {
  const {t} = useTranslation();
  const {day} = useWorkspace();
  const depart = useStatusChange(
    () => day.advance(stop.id, 'en_route'),
    t('stop.status.en_route'),
  );
  const arrive = useStatusChange(
    () => day.advance(stop.id, 'arrived'),
    t('stop.status.arrived'),
  );
  const pending = stop.status === 'pending';
  return (
    <>
      {pending && (
        <Button
          icon="car"
          label={t('stop.action.depart')}
          onPress={depart.run}
        />
      )}
      <Button
        variant={pending ? 'tonal' : 'primary'}
        icon="location"
        label={t('stop.action.arrive')}
        onPress={arrive.run}
      />
    </>
  );
}

function AtTheDoor({stop}: {stop: Stop}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation<Navigation>();
  const {params} = useRoute<ScreenProps<'Stop'>['route']>();
  return (
    <>
      <Button
        icon="checkmark-circle"
        label={t('stop.action.complete')}
        onPress={() => navigation.navigate('Completion', {stopId: stop.id})}
      />
      <Button
        variant="dangerPlain"
        label={t('stop.fail.title')}
        onPress={() => navigation.setParams({cannotComplete: true})}
      />
      {params.cannotComplete && (
        <CannotCompleteSheet
          stopId={stop.id}
          onClose={() => navigation.setParams({cannotComplete: false})}
        />
      )}
    </>
  );
}

function MovingOn({stop}: {stop: Stop}): ReactElement {
  const stops = useAppSelector(state => selectRouteStops(state, stop.routeId));
  return <OnwardButton next={stopInHand(stops)} />;
}

export function StopActions({stop}: {stop: Stop}): ReactElement {
  switch (stop.status) {
    case 'pending':
    case 'en_route':
      return <OnTheWay stop={stop} />;
    case 'arrived':
      return <AtTheDoor stop={stop} />;
    default:
      return <MovingOn stop={stop} />;
  }
}
