import {stringify} from 'csv-stringify/sync';
import type {Proof} from '../../functions/operations';
import type {ReceivedCompletion} from '../../src/domain/completion';
import {describeSigner} from './wording';

const FACTS: Record<string, (completion: ReceivedCompletion) => string> = {
  date: ({record}) => record.localDate,
  order_ref: ({record}) => record.orderRef,
  task: ({record}) => record.taskType,
  recipient: ({record}) => record.recipientName,
  address: ({record}) => record.address,
  items: ({record}) =>
    record.items
      .map(item => `${item.actualQuantity} of ${item.quantity} ${item.name}`)
      .join(' | '),
  signer: ({record}) => record.signer.name,
  signed_as: ({record}) => describeSigner(record.signer),
  driver: ({record}) => record.driverName,
  received_at: ({receivedAt}) => new Date(receivedAt).toISOString(),
  sha256: ({sha256}) => sha256,
};

/** A spreadsheet set to split on semicolons, tabs or spaces would start a cell inside ours. */
const INNER_FORMULA = /(?<=^\s+|[;\t\r\n][\s"]*)[=+@-]/g;

export function indexRow(file: string, {completion, review}: Proof): string[] {
  const facts = Object.values(FACTS).map(read =>
    completion ? read(completion).replace(INNER_FORMULA, "'$&") : '',
  );
  return [file, ...facts, review.flags.join(' '), review.completionId];
}

export function renderIndex(rows: string[][]): string {
  // Without the byte order mark, Excel misreads accents.
  return stringify(
    [['file', ...Object.keys(FACTS), 'flags', 'completion_id'], ...rows],
    {
      bom: true,
      escape_formulas: true,
      quoted: true,
      record_delimiter: 'windows',
    },
  );
}
