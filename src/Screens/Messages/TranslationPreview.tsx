import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Button, Split, Text} from '../../Components';
import {RADIUS, SIZE, SPACE} from '../../constant/tokens';
import type {TargetLanguage} from '../../domain/translation';
import {themedStyles, useAnnouncement} from '../../hooks';

interface Props {
  text: string;
  language: TargetLanguage;
  onDiscard(): void;
}

export function TranslationPreview({
  text,
  language,
  onDiscard,
}: Props): ReactElement {
  const {t} = useTranslation(undefined, {keyPrefix: 'messages.translation'});
  const styles = useStyles();
  const title = t('preview', {language: t(`languages.${language}`)});
  useAnnouncement(title);
  return (
    <View style={styles.preview}>
      <Split
        aside={
          <Button
            variant="plain"
            label={t('useOriginal')}
            onPress={onDiscard}
          />
        }>
        <Text variant="label" color="muted">
          {title}
        </Text>
      </Split>
      <ScrollView nestedScrollEnabled tabIndex={0} style={styles.text}>
        <Text>{text}</Text>
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  preview: {
    paddingHorizontal: SPACE.md,
    paddingBottom: SPACE.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  text: {maxHeight: 2 * SIZE.target},
}));
