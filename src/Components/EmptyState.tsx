import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Tone} from '../constant/palette';
import {SPACE} from '../constant/tokens';
import {IconDisc} from './Disc';
import type {IconName} from './Icon';
import {Column} from './Layout';
import {Text} from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What to do next. */
  message?: string;
}

export function Explanation({
  icon,
  tone = 'info',
  title,
  message,
}: Props): ReactElement {
  return (
    <Column gap="sm">
      <View style={styles.icon}>
        <IconDisc icon={icon} tone={tone} size="lg" />
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="muted" align="center">
          {message}
        </Text>
      ) : null}
    </Column>
  );
}

/** Fills the room it is given. Its children are its buttons. */
export function EmptyState({
  children,
  ...explanation
}: Props & {children?: ReactNode}): ReactElement {
  return (
    <Column gap="lg" style={styles.empty}>
      <Explanation {...explanation} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  icon: {alignItems: 'center', marginBottom: SPACE.xs},
  empty: {flexGrow: 1, justifyContent: 'center', padding: SPACE.xl},
});
