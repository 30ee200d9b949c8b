import BottomSheet, {
  BottomSheetFlatList,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Column} from '../../Components';
import {RADIUS} from '../../constant/tokens';
import {themedStyles, useRoom} from '../../hooks';
import {Grip, RaisedContext} from './Grip';
import {StopMap, type StopMapProps} from './StopMap';
import {useSheetPosition} from './useSheetPosition';
import type {StopList} from './useStopList';

const LOWERED_PERCENT = 60;
const SNAP_POINTS = [`${LOWERED_PERCENT}%`, '100%'];

/** The library's own background calls itself a slider, in English. */
function Backing({style}: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().backing]} />;
}

export function MapWithSheet({
  list,
  ...map
}: StopMapProps & {list: StopList}): ReactElement {
  const [height, setHeight] = useState(0);
  // In large type, a lowered sheet would not hold one stop.
  const startsRaised = useRoom().narrow;
  const {index, raised} = useSheetPosition(startsRaised);
  const lowered = (height * LOWERED_PERCENT) / 100;
  // A lowered sheet hangs below the screen, and a screen reader scrolls it without raising it.
  const overhang = {height: raised ? 0 : height - lowered};
  return (
    <Column grow onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      <StopMap {...map} bottomInset={lowered} />
      <RaisedContext value={raised}>
        <BottomSheet
          snapPoints={SNAP_POINTS}
          index={startsRaised ? 1 : 0}
          enableDynamicSizing={false}
          animateOnMount={false}
          // Otherwise a screen reader takes the whole sheet for one control.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={Backing}
          handleComponent={Grip}
          animatedIndex={index}>
          <BottomSheetFlatList
            {...list}
            ListFooterComponent={<View style={overhang} />}
          />
        </BottomSheet>
      </RaisedContext>
    </Column>
  );
}

const useStyles = themedStyles(colors => ({
  backing: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
}));
