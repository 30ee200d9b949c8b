import {useNavigation} from '@react-navigation/native';
import moment from 'moment';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Card,
  Column,
  DateTile,
  Icon,
  LeadRow,
  Row,
  Split,
  StatusChip,
  Text,
  Touchable,
} from '../../Components';
import {RADIUS, SIZE, SPACE} from '../../constant/tokens';
import {themedStyles, useAppSelector, useTimeFormat} from '../../hooks';
import type {ThreadView} from '../../services/messages/types';
import {useDayName} from './useDayName';

export function ThreadCard({
  id,
  title,
  date,
  unread,
  last,
}: ThreadView): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const format = useTimeFormat();
  const dayName = useDayName();
  const today = useAppSelector(state => state.day.today);

  const name = title ?? t('messages.dispatch');
  const when =
    last &&
    (moment(last.at).isSame(today, 'day')
      ? format.time(last.at)
      : dayName(last.at));
  const text = last?.text.replace(/\s+/g, ' ') ?? t('messages.none');
  const preview = last?.delivery ? t('messages.fromYou', {text}) : text;
  const failed = last?.delivery === 'failed';
  const unsent =
    (failed || last?.delivery === 'queued') &&
    t(`messages.delivery.${failed ? 'failed' : 'queued'}`);
  const spoken = [
    name,
    date && dayName(date),
    unread > 0 && t('messages.unread', {count: unread}),
    preview,
    when,
    unsent,
  ];

  const tile = date ? (
    <DateTile date={date} />
  ) : (
    <View style={styles.office}>
      <Icon name="headset" size="lg" color="onPrimary" />
    </View>
  );
  const marks = (unsent || unread > 0) && (
    <Row wrap>
      {unsent && (
        <StatusChip label={unsent} tone={failed ? 'danger' : 'warning'} />
      )}
      {unread > 0 && (
        <View style={styles.badge}>
          <Text variant="label" color="onPrimary">
            {unread}
          </Text>
        </View>
      )}
    </Row>
  );

  return (
    <Touchable
      role="button"
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Thread', {threadId: id})}>
      <Card>
        <LeadRow lead={tile}>
          <Column gap="xs">
            <Split
              aside={
                when && (
                  <Text
                    variant={unread > 0 ? 'label' : 'caption'}
                    color={unread > 0 ? 'link' : 'muted'}>
                    {when}
                  </Text>
                )
              }>
              <Text variant="strong">{name}</Text>
            </Split>
            <Split aside={marks}>
              <Text
                variant={unread > 0 ? 'notice' : 'detail'}
                color={unread > 0 ? 'text' : 'muted'}
                numberOfLines={2}>
                {preview}
              </Text>
            </Split>
          </Column>
        </LeadRow>
      </Card>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  office: {
    width: SIZE.field,
    height: SIZE.field,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.primary,
  },
  badge: {
    minWidth: SPACE.xl,
    minHeight: SPACE.xl,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.blue,
  },
}));
