import {useBottomSheet} from '@gorhom/bottom-sheet';
import {createContext, useContext, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text, Touchable} from '../../Components';
import {RADIUS, SPACE} from '../../constant/tokens';
import {themedStyles} from '../../hooks';

/** Whether the sheet covers the map. */
export const RaisedContext = createContext(false);

/** The sheet's handle. It can be dragged, or tapped by someone who cannot drag. */
export function Grip(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {expand, collapse} = useBottomSheet();
  const raised = useContext(RaisedContext);
  return (
    <Touchable
      role="button"
      aria-expanded={raised}
      onPress={raised ? collapse : expand}
      style={styles.grip}>
      <View style={styles.bar} />
      <Text variant="label" color="muted" capped>
        {t(raised ? 'day.route.showMap' : 'day.route.showList')}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  grip: {alignItems: 'center', gap: SPACE.sm},
  bar: {
    width: 40,
    height: SPACE.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
}));
