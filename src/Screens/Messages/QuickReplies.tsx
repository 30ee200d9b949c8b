import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {ChoiceChip} from '../../Components';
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
        <ChoiceChip key={reply} label={reply} onPress={() => onChoose(reply)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, marginHorizontal: -SPACE.lg},
  chips: {gap: SPACE.sm, paddingHorizontal: SPACE.lg},
});
