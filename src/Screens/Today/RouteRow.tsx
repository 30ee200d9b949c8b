import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  DateTile,
  LeadRow,
  ProgressBar,
  Split,
  StatusChip,
  Text,
  Touchable,
} from '../../Components';
import type {Tone} from '../../constant/palette';
import type {Route, RouteStatus} from '../../domain/route';
import {useAppSelector} from '../../hooks';
import {selectRouteTally} from '../../redux/selectors';

const STATUS_TONES: Record<RouteStatus, Tone> = {
  assigned: 'neutral',
  in_progress: 'info',
  completed: 'success',
  cancelled: 'warning',
};

function RouteRowView({route}: {route: Route}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {total, completed, failed, cancelled, share} = useAppSelector(state =>
    selectRouteTally(state, route.id),
  );
  const counts = [
    t('day.count.stops', {count: total}),
    t('day.count.completed', {count: completed}),
  ];
  const setbacks = [
    failed > 0 && t('day.count.failed', {count: failed}),
    cancelled > 0 && t('day.count.cancelled', {count: cancelled}),
  ].filter(Boolean);
  return (
    <Touchable
      role="button"
      onPress={() => navigation.navigate('Route', {routeId: route.id})}>
      <Card>
        <LeadRow lead={<DateTile date={route.date} />}>
          <Split
            aside={
              <StatusChip
                label={t(`day.status.${route.status}`)}
                tone={STATUS_TONES[route.status]}
              />
            }>
            <Text variant="strong">{route.name}</Text>
            <Text variant="detail" color="muted">
              {counts.join(' · ')}
            </Text>
            {setbacks.length > 0 && (
              <Text variant="detail" color="muted">
                {setbacks.join(' · ')}
              </Text>
            )}
          </Split>
        </LeadRow>
        {route.status === 'in_progress' && <ProgressBar share={share} />}
      </Card>
    </Touchable>
  );
}

export const RouteRow = memo(RouteRowView);
