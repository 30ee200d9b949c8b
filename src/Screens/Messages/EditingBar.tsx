import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, Icon, IconButton, Row, Text} from '../../Components';

export function EditingBar({
  untranslated,
  onCancel,
}: {
  untranslated: boolean;
  onCancel(): void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Row>
      <Icon name="create-outline" color="link" />
      <Column grow>
        <Text variant="strong">{t('messages.editing')}</Text>
        {untranslated && (
          <Text variant="caption" color="muted">
            {t('messages.translation.outdated')}
          </Text>
        )}
      </Column>
      <IconButton
        icon="close"
        label={t('messages.cancelEdit')}
        onPress={onCancel}
      />
    </Row>
  );
}
