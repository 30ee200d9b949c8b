import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import pMap from 'p-map';
import {
  fetchProof,
  listProofs,
  type Desk,
  type Proof,
  type ProofKey,
} from '../../functions/operations';
import type {ReviewFlag} from '../../src/domain/review';
import {indexRow, renderIndex} from './proofIndex';
import {renderProof} from './proofPdf';

const PROOFS_AT_ONCE = 8;
const DAMAGE: ReviewFlag[] = ['media_damaged', 'record_damaged', 'malformed'];

interface ExportSummary {
  index: string;
  total: number;
  flagged: number;
  /** The PDFs whose record or pictures no longer match their hashes. */
  damaged: string[];
}

/** Names no patient, since file names show up in logs and lists of recent files. */
function nameOf({completion, review}: Proof): string {
  const {localDate = 'undated', orderRef = 'unreadable'} =
    completion?.record ?? {};
  return `${localDate}_${orderRef}_${review.completionId}`.replace(
    /[^\w-]/g,
    '-',
  );
}

export async function exportProofs(
  desk: Desk,
  range: {from: string; to: string},
  folder: string,
  onProgress?: (done: number, total: number) => void,
): Promise<ExportSummary> {
  const keys: ProofKey[] = [];
  for await (const page of listProofs(desk, range)) {
    keys.push(...page);
  }
  await mkdir(folder, {recursive: true, mode: 0o700});
  let done = 0;

  async function save(name: string, content: string | Buffer): Promise<string> {
    await writeFile(path.join(folder, name), content, {mode: 0o600});
    return name;
  }

  async function exportOne(
    key: ProofKey,
  ): Promise<{file: string; row: string[]; flags: ReviewFlag[]}> {
    const proof = await fetchProof(desk, key);
    const file = await save(`${nameOf(proof)}.pdf`, await renderProof(proof));
    // Not proof any more, but a picture with a few wrong bytes can often still be looked at.
    for (const {id, kind, data} of proof.files.filter(({intact}) => !intact)) {
      await save(`damaged_${id}.${kind === 'signature' ? 'png' : 'jpg'}`, data);
    }
    onProgress?.(++done, keys.length);
    return {file, row: indexRow(file, proof), flags: proof.review.flags};
  }

  const exported = await pMap(keys, exportOne, {concurrency: PROOFS_AT_ONCE});
  const index = await save(
    `index_${range.from}_${range.to}.csv`,
    renderIndex(exported.map(({row}) => row)),
  );
  return {
    index: path.join(folder, index),
    total: exported.length,
    flagged: exported.filter(({flags}) => flags.length > 0).length,
    damaged: exported
      .filter(({flags}) => flags.some(flag => DAMAGE.includes(flag)))
      .map(({file}) => file),
  };
}
