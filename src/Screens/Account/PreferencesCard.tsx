import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  CardList,
  IconRow,
  OptionPicker,
  Text,
  type IconName,
} from '../../Components';
import type {ChoiceProps} from '../../Components/OptionList';
import {LANGUAGES} from '../../domain/fields';
import {
  useAction,
  useAppSelector,
  useLanguage,
  useWorkspace,
} from '../../hooks';

const APPEARANCES = ['system', 'light', 'dark'] as const;

function PreferenceRow<Value>({
  icon,
  ...choice
}: ChoiceProps<Value> & {icon: IconName}): ReactElement {
  const [open, setOpen] = useState(false);
  const current = choice.options.find(({value}) => value === choice.selected);
  return (
    <>
      <IconRow
        icon={icon}
        title={choice.label}
        trailing={
          <Text variant="detail" color="muted">
            {current?.label}
          </Text>
        }
        onPress={() => setOpen(true)}
      />
      <OptionPicker {...choice} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}

export function PreferencesCard(): ReactElement {
  const {t} = useTranslation();
  const save = useAction(useWorkspace().setPreferences);
  return (
    <CardList>
      <PreferenceRow
        icon="language"
        label={t('account.language')}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`common.languages.${value}`),
        }))}
        selected={useLanguage()}
        onSelect={language => save.run({language})}
      />
      <PreferenceRow
        icon="moon"
        label={t('account.appearance')}
        options={APPEARANCES.map(value => ({
          value,
          label: t(`account.appearances.${value}`),
        }))}
        selected={useAppSelector(state => state.preferences.appearance)}
        onSelect={appearance => save.run({appearance})}
      />
    </CardList>
  );
}
