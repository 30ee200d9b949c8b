import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../Components';
import type {Route} from '../../domain/route';
import type {Stop} from '../../domain/stop';
import {useWorkspace} from '../../hooks';
import {OnwardButton} from '../Stop/OnwardButton';
import {useStatusChange} from '../Stop/useStatusChange';

export function RouteAction({
  route,
  next,
}: {
  route: Route;
  next?: Stop;
}): ReactElement {
  const {t} = useTranslation();
  const {day} = useWorkspace();
  const start = useStatusChange(
    () => day.startRoute(route.id),
    t('day.status.in_progress'),
  );
  return route.status === 'assigned' ? (
    <Button icon="play" label={t('day.route.start')} onPress={start.run} />
  ) : (
    <OnwardButton next={next} />
  );
}
