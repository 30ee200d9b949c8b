import type {TFunction} from 'i18next';
import type {RecordedItem} from '../../domain/completion';
import type {TaskType} from '../../domain/stop';

/** Picks a string's `_pickup` wording for a pickup. */
export function wordingFor(task: TaskType): {context: 'pickup' | undefined} {
  return {context: task === 'pickup' ? task : undefined};
}

function describeShortfall(
  t: TFunction,
  item: RecordedItem,
  task: TaskType,
): string {
  const {quantity, actualQuantity, shortReason, shortNote} = item;
  const amount =
    actualQuantity === 0
      ? t('proof.items.notDone', wordingFor(task))
      : t('proof.items.short', {count: quantity - actualQuantity});
  const reason =
    shortNote ??
    (shortReason && t(`proof.shortReasons.${shortReason}`).toLowerCase());
  return reason ? `${amount}: ${reason}` : amount;
}

/** An item's shortfall and condition, such as "1 short: damaged". Empty when there is nothing to say. */
export function describeItem(
  t: TFunction,
  item: RecordedItem,
  task: TaskType,
): string {
  return [
    item.actualQuantity < item.quantity && describeShortfall(t, item, task),
    item.condition &&
      t('proof.items.condition', {
        condition: t(`proof.conditions.${item.condition}`).toLowerCase(),
      }),
  ]
    .filter(Boolean)
    .join(' · ');
}
