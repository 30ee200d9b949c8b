import {useState} from 'react';
import {
  useAnimatedReaction,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

/** Follows the sheet's `animatedIndex`, since its `onChange` misses a drag that ends right at the top. */
export function useSheetPosition(startsRaised: boolean): {
  index: SharedValue<number>;
  raised: boolean;
} {
  const index = useSharedValue(startsRaised ? 1 : 0);
  const [raised, setRaised] = useState(startsRaised);
  useAnimatedReaction(
    () => index.get() > 0.5,
    (now, before) => {
      if (now !== before) {
        scheduleOnRN(setRaised, now);
      }
    },
  );
  return {index, raised};
}
