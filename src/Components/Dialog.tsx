import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {Tone} from '../constant/palette';
import {RADIUS, SIZE, SPACE} from '../constant/tokens';
import {themedStyles} from '../hooks';
import {Explanation} from './EmptyState';
import type {IconName} from './Icon';
import {Column} from './Layout';
import {Overlay} from './Overlay';
import {ScrollArea} from './ScrollArea';

interface Props {
  visible: boolean;
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  onClose(): void;
  /** Its buttons, the safest first. */
  children: ReactNode;
}

export function Dialog({
  visible,
  onClose,
  children,
  ...explanation
}: Props): ReactElement {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Overlay visible={visible} label={explanation.title} onClose={onClose}>
      <View style={[styles.centre, {marginTop: top, marginBottom: bottom}]}>
        <ScrollArea
          style={styles.dialog}
          contentContainerStyle={styles.content}>
          <Explanation {...explanation} />
          <Column gap="sm">{children}</Column>
        </ScrollArea>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(colors => ({
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: SIZE.dialog,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  content: {gap: SPACE.lg, padding: SPACE.xl},
}));
