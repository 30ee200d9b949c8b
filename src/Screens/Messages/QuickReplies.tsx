import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {StatusChip, Touchable} from '../../Components';
import {SPACE} from '../../constant/tokens';

/** A tap fills the composer and sends nothing, so a bump in the van does no harm. */
export function QuickReplies({
  onChoose,
}: {
  onChoose(text: string): void;
}): ReactElement {
  const {t} = useTranslation();
  const replies = Object.values(
    t('messages.quickReplies', {returnObjects: true}),
  );
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}>
      {replies.map(reply => (
        <Touchable key={reply} role="button" onPress={() => onChoose(reply)}>
          <StatusChip roomy tone="info" label={reply} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginHorizontal: -SPACE.lg},
  chips: {gap: SPACE.sm, paddingHorizontal: SPACE.lg},
});
