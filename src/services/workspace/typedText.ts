import type {Database} from '../database/database';
import type {TypedText} from './types';

export function createTypedText(database: Database): TypedText {
  return {
    async load(key) {
      const [row] = await database.all<{text: string}>(
        'SELECT text FROM typedText WHERE key = ?',
        [key],
      );
      return row?.text ?? '';
    },
    save: (key, text) =>
      database.transaction(tx =>
        text === ''
          ? tx.run('DELETE FROM typedText WHERE key = ?', [key])
          : tx.run('REPLACE INTO typedText (key, text) VALUES (?, ?)', [
              key,
              text,
            ]),
      ),
  };
}
