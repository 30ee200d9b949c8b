import type {ReactElement, ReactNode} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import {SPACE, type Space} from '../constant/tokens';

interface Props extends ViewProps {
  gap?: Space;
  /** Takes the room that is left. */
  grow?: boolean;
}

export function Column({
  gap = 'none',
  grow,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[gap !== 'none' && {gap: SPACE[gap]}, grow && styles.grow, style]}
    />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  style,
  ...rest
}: Props & {wrap?: boolean}): ReactElement {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

interface SplitProps {
  children: ReactNode;
  aside?: ReactNode;
  /** The least room that the text keeps: in points at the usual text size, or all that its lines need. */
  least?: number | 'unwrapped';
  /** Keeps a control at the far edge when it drops. */
  end?: boolean;
}

/** Text with something beside it, which drops below when the text would be squeezed. */
export function Split({
  children,
  aside,
  least = 116,
  end,
}: SplitProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const flexBasis = least === 'unwrapped' ? 'auto' : least * fontScale;
  return (
    <View style={[styles.row, styles.wrap, styles.split]}>
      <View style={[styles.main, {flexBasis}]}>{children}</View>
      {aside ? (
        <View style={[styles.aside, end && styles.end]}>{aside}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrap: {flexWrap: 'wrap'},
  split: {columnGap: SPACE.sm, rowGap: SPACE.xs},
  main: {flexGrow: 1, flexShrink: 1},
  aside: {maxWidth: '100%'},
  end: {marginLeft: 'auto'},
});
