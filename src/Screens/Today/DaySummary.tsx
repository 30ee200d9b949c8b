import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop as Shade} from 'react-native-svg';
import {ProgressBar, Row, Split, Text} from '../../Components';
import {RADIUS, SPACE} from '../../constant/tokens';
import {isOverdue, type Stop} from '../../domain/stop';
import {tally} from '../../domain/tally';
import {useNow, usePalette, useRoom, useTimeFormat} from '../../hooks';
import {OVERDUE_CHECK} from '../Stop/StopChips';

function Gradient(): ReactElement {
  const {colors} = usePalette();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="summary" x1={0} y1={0} x2={1} y2={1}>
            <Shade offset={0} stopColor={colors.blue} />
            <Shade offset={1} stopColor={colors.navy} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill="url(#summary)" />
      </Svg>
    </View>
  );
}

function Figure({label, value}: {label: string; value: number}): ReactElement {
  return (
    <View accessible style={useRoom().narrow ? styles.line : styles.figure}>
      <Text variant="title" color="onPrimary">
        {value}
      </Text>
      <Text variant="detail" color="onPrimaryMuted">
        {label}
      </Text>
    </View>
  );
}

export function DaySummary({
  today,
  stops,
}: {
  today: string;
  stops: Stop[];
}): ReactElement {
  const {t} = useTranslation();
  const {colors} = usePalette();
  const format = useTimeFormat();
  const now = useNow(OVERDUE_CHECK);
  const {total, completed, failed, toGo, share} = tally(stops);
  const overdue = stops.filter(stop => isOverdue(stop, now)).length;
  return (
    <View style={[styles.card, {backgroundColor: colors.blue}]}>
      <Gradient />
      <Split
        least="unwrapped"
        aside={
          <Text variant="detail" color="onPrimaryMuted">
            {format.day(today)}
          </Text>
        }>
        <Text role="heading" variant="strong" color="onPrimary">
          {t('common.today')}
        </Text>
      </Split>
      {total > 0 && (
        <>
          <Row wrap>
            <Figure label={t('day.summary.completed')} value={completed} />
            <Figure label={t('day.summary.toGo')} value={toGo} />
            {toGo === 0 && failed > 0 ? (
              <Figure label={t('day.summary.failed')} value={failed} />
            ) : (
              <Figure label={t('day.summary.overdue')} value={overdue} />
            )}
          </Row>
          <ProgressBar share={share} color="lamp" track="onPrimaryTrack" />
        </>
      )}
      {toGo === 0 && (
        <Text color="onPrimary">
          {t(total > 0 ? 'day.summary.finished' : 'day.summary.free')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  line: {
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  figure: {flexGrow: 1, minWidth: '30%'},
});
