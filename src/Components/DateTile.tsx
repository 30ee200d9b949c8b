import type {ReactElement} from 'react';
import {View} from 'react-native';
import {RADIUS, SIZE, SPACE} from '../constant/tokens';
import {themedStyles, useTimeFormat} from '../hooks';
import {Text} from './Text';

export function DateTile({date}: {date: string}): ReactElement {
  const {day, month} = useTimeFormat().tile(date);
  return (
    <View style={useStyles().tile}>
      <Text variant="heading" capped>
        {day}
      </Text>
      <Text variant="label" color="link" capped>
        {month}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  tile: {
    minWidth: SIZE.field,
    alignItems: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
}));
