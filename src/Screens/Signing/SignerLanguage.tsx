import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ChoiceChips} from '../../Components';
import type {Draft} from '../../domain/draft/types';
import {LANGUAGES} from '../../domain/fields';
import {useEdit} from '../Completion/useEdit';

export function SignerLanguage({draft}: {draft: Draft}): ReactElement {
  const {t} = useTranslation();
  const edit = useEdit(draft);
  return (
    <View style={styles.choice}>
      <ChoiceChips
        label={t('proof.signing.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`common.languages.${value}`),
        }))}
        selected={draft.form.language}
        onSelect={language => edit({language})}
      />
    </View>
  );
}

const styles = StyleSheet.create({choice: {minWidth: 164}});
