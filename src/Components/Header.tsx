import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SIZE, SPACE} from '../constant/tokens';
import {IconButton} from './IconButton';
import {Column, Row, Split} from './Layout';
import {Text} from './Text';

export interface HeaderProps {
  title?: string;
  subtitle?: string;
  /** Shows the back button. A tab has none. */
  back?: boolean;
  leading?: ReactNode;
  /** A chip. */
  trailing?: ReactNode;
  /** An `IconButton`. */
  action?: ReactNode;
}

function BackButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.edgeButton}>
      <IconButton
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.isFocused() && navigation.goBack()}
      />
    </View>
  );
}

export function Header({
  title,
  subtitle,
  back,
  leading,
  trailing,
  action,
  compact = back || !!subtitle,
  lines = 2,
}: HeaderProps & {compact?: boolean; lines?: number}): ReactElement {
  return (
    <Row gap="md" style={styles.header}>
      {back ? <BackButton /> : leading}
      <Column grow>
        <Split aside={trailing}>
          {title ? (
            <Text
              role="heading"
              variant={compact ? 'heading' : 'title'}
              capped
              numberOfLines={lines}>
              {title}
            </Text>
          ) : null}
          {subtitle ? (
            <Text variant="detail" color="muted" capped numberOfLines={lines}>
              {subtitle}
            </Text>
          ) : null}
        </Split>
      </Column>
      {action ? <View style={styles.edgeButton}>{action}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: SIZE.target + 2 * SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  // Lines the glyph, not its target, up with the gutter.
  edgeButton: {marginHorizontal: -SPACE.md},
});
