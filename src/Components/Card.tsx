import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {View, type ViewProps} from 'react-native';
import {RADIUS, SIZE, SPACE} from '../constant/tokens';
import {themedStyles} from '../hooks';

export function Card({style, ...rest}: ViewProps): ReactElement {
  return <View {...rest} style={[useStyles().card, style]} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows, with a line between each and the next. */
export function CardList({children}: {children: ReactNode}): ReactElement {
  return (
    <Card style={useStyles().list}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: SIZE.line,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  list: {gap: SPACE.none, paddingVertical: SPACE.xs},
  divider: {height: SIZE.line, backgroundColor: colors.divider},
}));
