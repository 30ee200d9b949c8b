import {useWindowDimensions} from 'react-native';

interface Room {
  width: number;
  height: number;
  /** Long words need the whole width. */
  narrow: boolean;
  /** Whatever is pinned must be brief. */
  short: boolean;
}

/** The window, measured against its text: type at 200% leaves half the room each way. */
export function useRoom(): Room {
  const window = useWindowDimensions();
  const width = window.width / window.fontScale;
  const height = window.height / window.fontScale;
  return {width, height, narrow: width < 240, short: height < 600};
}
