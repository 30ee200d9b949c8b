import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Row, Text, Touchable, type IconName} from '../../Components';
import type {ColorName} from '../../constant/palette';
import {RADIUS, SPACE} from '../../constant/tokens';
import {themedStyles, useTimeFormat} from '../../hooks';
import type {Delivery, MessageView} from '../../services/messages/types';

const TICKS: Record<Delivery, IconName> = {
  queued: 'time-outline',
  failed: 'alert-circle',
  sent: 'checkmark',
  read: 'checkmark-done',
};

function TranslatedTag({
  original,
  color,
}: {
  original: string;
  color: ColorName;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [expanded, setExpanded] = useState(false);
  const label = t('messages.translation.translated');
  return (
    <>
      <Touchable
        role="button"
        aria-label={label}
        aria-expanded={expanded}
        onPress={() => setExpanded(!expanded)}
        style={styles.tag}>
        <Row gap="xs">
          <Icon name="language" size="sm" color={color} />
          <Text variant="label" color={color}>
            {label}
          </Text>
          <Icon
            name={expanded ? 'chevron-up' : 'chevron-down'}
            size="sm"
            color={color}
          />
        </Row>
      </Touchable>
      {expanded && (
        <Text selectable variant="detail" color={color}>
          {original}
        </Text>
      )}
    </>
  );
}

export function Bubble({
  text,
  originalText,
  at,
  edited,
  delivery,
}: MessageView): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useTimeFormat();
  const quiet = delivery ? 'onPrimaryMuted' : 'muted';
  const facts = [
    format.time(at),
    edited && t('messages.edited'),
    delivery && t(`messages.delivery.${delivery}`),
  ];
  return (
    <View style={[styles.bubble, delivery ? styles.own : styles.received]}>
      <Text selectable color={delivery ? 'onPrimary' : 'text'}>
        {text}
      </Text>
      {originalText !== null && (
        <TranslatedTag original={originalText} color={quiet} />
      )}
      <Row gap="xs" style={delivery && styles.ownFacts}>
        <Text variant="caption" color={quiet} style={styles.facts}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {delivery && <Icon name={TICKS[delivery]} size="sm" color={quiet} />}
      </Row>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  bubble: {
    flexShrink: 1,
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.sm,
    borderRadius: RADIUS.chip,
  },
  own: {borderBottomRightRadius: RADIUS.tight, backgroundColor: colors.primary},
  received: {
    borderBottomLeftRadius: RADIUS.tight,
    backgroundColor: colors.card,
  },
  // A full-size target that takes one line: the rest lies over the text around it.
  tag: {zIndex: 1, marginVertical: -SPACE.lg},
  ownFacts: {justifyContent: 'flex-end'},
  facts: {flexShrink: 1},
}));
