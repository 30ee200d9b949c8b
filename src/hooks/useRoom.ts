import {useWindowDimensions} from 'react-native';

const NARROW = 240;
const SHORT = 600;

/** Whether the window is small for the size of its text: a small phone, or large type on any phone. */
export function useRoom(): {narrow: boolean; short: boolean} {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    narrow: width / fontScale < NARROW,
    short: height / fontScale < SHORT,
  };
}
