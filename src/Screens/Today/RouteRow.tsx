import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {
  Card,
  Column,
  ProgressBar,
  Row,
  Split,
  StatusChip,
  Text,
  Touchable,
} from '../../Components';
import type {Tone} from '../../constant/palette';
import {LARGEST_SCALE, RADIUS, SIZE, SPACE} from '../../constant/tokens';
import type {Route, RouteStatus} from '../../domain/route';
import {tally} from '../../domain/tally';
import {themedStyles, useAppSelector, useTimeFormat} from '../../hooks';
import {selectRouteStops} from '../../redux/selectors';

const STATUS_TONES: Record<RouteStatus, Tone> = {
  assigned: 'neutral',
  in_progress: 'info',
  completed: 'success',
  cancelled: 'warning',
};

function DateTile({date}: {date: string}): ReactElement {
  const {day, month} = useTimeFormat().tile(date);
  return (
    <View style={useStyles().tile}>
      <Text variant="heading" maxFontSizeMultiplier={LARGEST_SCALE}>
        {day}
      </Text>
      <Text variant="label" color="link" maxFontSizeMultiplier={LARGEST_SCALE}>
        {month}
      </Text>
    </View>
  );
}

function RouteRowView({route}: {route: Route}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {total, completed, failed, cancelled, share} = useAppSelector(
    state => tally(selectRouteStops(state, route.id)),
    shallowEqual,
  );
  const counts = [
    t('day.count.stops', {count: total}),
    t('day.count.completed', {count: completed}),
    failed > 0 && t('day.count.failed', {count: failed}),
    cancelled > 0 && t('day.count.cancelled', {count: cancelled}),
  ];
  return (
    <Touchable
      role="button"
      onPress={() => navigation.navigate('Route', {routeId: route.id})}>
      <Card>
        <Row gap="md">
          <DateTile date={route.date} />
          <Column grow>
            <Split
              aside={
                <StatusChip
                  label={t(`day.status.${route.status}`)}
                  tone={STATUS_TONES[route.status]}
                />
              }>
              <Text variant="strong">{route.name}</Text>
              <Text variant="detail" color="muted">
                {counts.filter(Boolean).join(' · ')}
              </Text>
            </Split>
          </Column>
        </Row>
        {route.status === 'in_progress' && <ProgressBar share={share} />}
      </Card>
    </Touchable>
  );
}

export const RouteRow = memo(RouteRowView);

const useStyles = themedStyles(colors => ({
  tile: {
    minWidth: SIZE.field,
    alignItems: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
}));
