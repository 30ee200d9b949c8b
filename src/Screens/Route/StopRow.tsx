import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Column, Disc, Row, Split, Text, Touchable} from '../../Components';
import {TONES} from '../../constant/palette';
import {LARGEST_SCALE, SPACE} from '../../constant/tokens';
import type {Stop} from '../../domain/stop';
import {useAppSelector, useTimeFormat} from '../../hooks';
import {selectStop} from '../../redux/selectors';
import {SendingChip} from '../Proof/SendingChip';
import {STATUS_LOOKS} from '../Stop/statusLooks';
import {ChangeChip, OverdueChip, StopStatusChip} from '../Stop/StopChips';

function Sequence({stop}: {stop: Stop}): ReactElement {
  const {tone} = STATUS_LOOKS[stop.status];
  const inHand = tone === 'info';
  return (
    <Disc fill={inHand ? 'primary' : TONES[tone].fill}>
      <Text
        variant="strong"
        color={inHand ? 'onPrimary' : TONES[tone].ink}
        maxFontSizeMultiplier={LARGEST_SCALE}>
        {stop.sequence}
      </Text>
    </Disc>
  );
}

function StopRowView({stopId}: {stopId: string}): ReactElement | null {
  const navigation = useNavigation();
  const format = useTimeFormat();
  const stop = useAppSelector(state => selectStop(state, stopId));
  const proof = useAppSelector(state => state.proof.progress[stopId]);
  if (!stop) {
    return null;
  }
  return (
    <Touchable
      role="button"
      onPress={() => navigation.navigate('Stop', {stopId})}
      style={styles.row}>
      <Row gap="md">
        <Sequence stop={stop} />
        <Column grow>
          <Split
            aside={
              <Column gap="xs" style={styles.chips}>
                <StopStatusChip status={stop.status} />
                <OverdueChip stop={stop} />
                {proof && proof.state !== 'received' && (
                  <SendingChip progress={proof} />
                )}
                <ChangeChip stopId={stopId} />
              </Column>
            }>
            <Text variant="strong">{stop.recipientName}</Text>
            <Text variant="detail" color="muted">
              {stop.address}
            </Text>
            <Text variant="detail" color="muted">
              {format.window(stop.windowStart, stop.windowEnd)}
            </Text>
          </Split>
        </Column>
      </Row>
    </Touchable>
  );
}

export const StopRow = memo(StopRowView);

const styles = StyleSheet.create({
  row: {paddingVertical: SPACE.md},
  chips: {alignItems: 'flex-end'},
});
