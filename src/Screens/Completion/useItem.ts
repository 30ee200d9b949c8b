import type {RecordedItem} from '../../domain/completion';
import {answerFor, recordItem} from '../../domain/draft/items';
import type {Draft, ItemAnswer} from '../../domain/draft/types';
import type {StopItem} from '../../domain/stop';
import {useEdit} from './useEdit';

export interface ItemProps {
  draft: Draft;
  item: StopItem;
}

interface ItemState {
  answer: ItemAnswer;
  recorded: RecordedItem;
  change(answer: Partial<ItemAnswer>): void;
}

export function useItem({draft, item}: ItemProps): ItemState {
  const edit = useEdit(draft);
  return {
    answer: answerFor(draft, item),
    recorded: recordItem(draft, item),
    change: answer => edit({items: {[item.id]: answer}}),
  };
}
