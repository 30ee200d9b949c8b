import type {Command} from 'commander';
import {connect} from '../connect';
import {exportProofs} from '../proofExport/exportProofs';
import {counted, createProgress, say, warn} from '../terminal';

/** The export is whole, but some of what it holds no longer matches its hash. */
const EXIT_DAMAGED = 2;

export function addProofCommands(program: Command): void {
  program
    .command('proof')
    .description('export proof')
    .command('export')
    .description('write a PDF for each completion, and a CSV index')
    .requiredOption('--from <date>', 'the first day of signing, as YYYY-MM-DD')
    .option('--to <date>', 'the last day (default: the first)')
    .requiredOption('--out <folder>', 'made if it is missing')
    .action(
      async ({
        from,
        to = from,
        out,
      }: {
        from: string;
        to?: string;
        out: string;
      }) => {
        const progress = createProgress();
        const {index, total, flagged, damaged} = await exportProofs(
          await connect(program),
          {from, to},
          out,
          (done, all) => progress(`exporting proof ${done} of ${all}`),
        );
        say(
          `Exported ${counted(total, 'proof')}, ${flagged} flagged. The index is ${index}`,
        );
        damaged.forEach(file => warn(`Damaged: ${file}`));
        process.exitCode = damaged.length > 0 ? EXIT_DAMAGED : 0;
      },
    );
}
