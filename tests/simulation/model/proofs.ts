import {
  hashCompletion,
  type ReceivedCompletion,
} from '../../../src/domain/completion';
import type {Draft} from '../../../src/domain/draft/types';
import {paths} from '../../../src/domain/paths';
import type {Driver} from '../../../src/domain/people';
import type {Office} from '../../support/office';
import type {Report} from '../report';

interface Signed {
  draft: Draft;
  /** The signature, then the photos, as they were handed to the app. */
  files: Uint8Array[];
}

/** Every form that was signed and saved. By the end of the day each has been submitted. */
export function createProofs({desk, held}: Office, report: Report) {
  const signed = new Map<string, Signed>();

  /** By the server's own record of when it created each document. */
  async function checkOrder(driver: Driver, id: string, fileId: string) {
    const [completion, manifest, chunks] = await Promise.all([
      desk.db.doc(paths.own(driver.id, 'completions', id)).get(),
      desk.db.doc(paths.own(driver.id, 'media', fileId)).get(),
      desk.db.collection(paths.chunks(driver.id, fileId)).select().get(),
    ]);
    [manifest, ...chunks.docs]
      .filter(part => !part.exists || part.createTime > completion.createTime)
      .forEach(part =>
        report.violate('completion before media', part.ref.path),
      );
  }

  async function checkProof(driver: Driver, found: ReceivedCompletion) {
    const {draft, files} = signed.get(found.id);
    const stored = [found.signature, ...found.photos];
    report.compare(
      'altered',
      `completion ${found.id}`,
      [found.stopId, found.record, stored.length, found.sha256],
      [
        draft.visit.stop.id,
        draft.signature.record,
        files.length,
        hashCompletion(found),
      ],
    );
    for (const [index, file] of stored.entries()) {
      if (!(await held.bytes(driver, file)).equals(files[index])) {
        report.violate('altered', `file ${index} of completion ${found.id}`);
      }
      await checkOrder(driver, found.id, file.id);
    }
    report.work.push('proof');
  }

  return {
    signed,
    async check(driver: Driver) {
      const completions = await held.completions(driver);
      const own = [...signed.values()].filter(
        ({draft}) => draft.visit.stop.driverId === driver.id,
      );
      own
        .filter(({draft}) => !completions.some(({id}) => id === draft.id))
        .forEach(({draft}) => report.violate('lost', `proof ${draft.id}`));
      for (const found of completions) {
        if (signed.has(found.id)) {
          await checkProof(driver, found);
        } else {
          report.violate('doubled', `completion ${found.id}`);
        }
      }
      const media = await held.media(driver);
      if (media.length > own.flatMap(({files}) => files).length) {
        report.violate('doubled', media);
      }
    },
  };
}
