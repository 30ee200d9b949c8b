import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Disc, LeadRow, Row, Split, Text, Touchable} from '../../Components';
import {TONES} from '../../constant/palette';
import {SPACE} from '../../constant/tokens';
import type {Stop} from '../../domain/stop';
import {useAppSelector, useRoom, useTimeFormat} from '../../hooks';
import {selectStop} from '../../redux/selectors';
import {SendingChip} from '../Proof/SendingChip';
import {STATUS_LOOKS} from '../Stop/statusLooks';
import {ChangeChip, OverdueChip, StopStatusChip} from '../Stop/StopChips';

/** In a narrower window, chips beside the address would leave it a word to a line. */
const ROOM_FOR_CHIPS = 360;

function Sequence({stop}: {stop: Stop}): ReactElement {
  const {tone} = STATUS_LOOKS[stop.status];
  const inHand = tone === 'info';
  return (
    <Disc fill={inHand ? 'primary' : TONES[tone].fill}>
      <Text
        variant="strong"
        color={inHand ? 'onPrimary' : TONES[tone].ink}
        capped>
        {stop.sequence}
      </Text>
    </Disc>
  );
}

function StopRowView({stopId}: {stopId: string}): ReactElement | null {
  const navigation = useNavigation();
  const format = useTimeFormat();
  const {width} = useRoom();
  const stop = useAppSelector(state => selectStop(state, stopId));
  const proof = useAppSelector(state => state.proof.progress[stopId]);
  if (!stop) {
    return null;
  }
  const beside = width >= ROOM_FOR_CHIPS;
  const chips = (
    <Row wrap={!beside} gap="xs" style={beside ? styles.beside : styles.below}>
      <StopStatusChip status={stop.status} />
      <OverdueChip stop={stop} />
      {proof && proof.state !== 'received' && <SendingChip progress={proof} />}
      <ChangeChip stopId={stopId} />
    </Row>
  );
  return (
    <Touchable
      role="button"
      onPress={() => navigation.navigate('Stop', {stopId})}
      style={styles.row}>
      <LeadRow lead={<Sequence stop={stop} />}>
        <Split aside={beside && chips}>
          <Text variant="strong">{stop.recipientName}</Text>
          <Text variant="detail" color="muted">
            {stop.address}
          </Text>
          <Text variant="detail" color="muted">
            {format.window(stop.windowStart, stop.windowEnd)}
          </Text>
        </Split>
        {!beside && chips}
      </LeadRow>
    </Touchable>
  );
}

export const StopRow = memo(StopRowView);

const styles = StyleSheet.create({
  row: {paddingVertical: SPACE.md},
  beside: {flexDirection: 'column', alignItems: 'flex-end'},
  below: {marginTop: SPACE.xs},
});
