import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, CardList, Column, SectionTitle} from '../../Components';
import {checkAll, unansweredItems} from '../../domain/draft/items';
import {ItemQuestions} from './ItemQuestions';
import {ItemRow} from './ItemRow';
import {useEdit} from './useEdit';
import type {SectionProps} from './useProblems';

export function ItemList({draft, problems}: SectionProps): ReactElement {
  const {t} = useTranslation();
  const edit = useEdit(draft);
  return (
    <Column>
      {!draft.signature && (
        <SectionTitle
          title={t('proof.items.title')}
          trailing={
            <Button
              variant="plain"
              icon="checkmark-done"
              label={t('proof.items.checkAll')}
              disabled={unansweredItems(draft).length === 0}
              onPress={() => edit(checkAll(draft))}
            />
          }
        />
      )}
      <CardList>
        {draft.visit.stop.items.map(item => (
          <Column key={item.id} role="group" aria-label={item.name}>
            <ItemRow draft={draft} item={item} />
            {!draft.signature && (
              <ItemQuestions draft={draft} item={item} problems={problems} />
            )}
          </Column>
        ))}
      </CardList>
    </Column>
  );
}
