import {RADIUS, SIZE, SPACE} from '../../constant/tokens';
import {themedStyles} from '../../hooks';

const SIDE = 80;

/** The squares of a photo strip. */
export const useTileStyles = themedStyles(colors => ({
  tile: {
    minWidth: SIDE,
    minHeight: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.divider,
  },
  source: {backgroundColor: colors.infoFill},
  invalid: {borderWidth: SIZE.line, borderColor: colors.danger},
}));
