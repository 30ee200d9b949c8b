import type {Report} from '../report';
import {driverOf, type Ending, type Seat} from './seat';

interface Version {
  seat: Seat;
  /** Empty for a deleted note. */
  text: string;
  /** What the screen showed when the driver began this edit. */
  over?: string;
  ending: Ending;
}

/** Each text begins with the name of its note or message, by which it is known wherever it turns up. */
export const nameIn = (text: string) => text.split(' ')[0];

/** Every version of each note, or of each message. */
export function createTexts(kind: 'note' | 'message', report: Report) {
  const written = new Map<string, Version[]>();
  const versionsOf = (name: string) => written.get(name) ?? [];

  /** Two phones can each edit without seeing the other's edit, and then either may stand. */
  function lastEdits(name: string) {
    const versions = versionsOf(name).filter(
      ({ending}) => ending !== 'refused',
    );
    const isReplaced = ({seat, text}: Version, index: number) =>
      versions
        .slice(index + 1)
        .some(
          later =>
            later.ending === 'saved' &&
            (later.seat === seat || later.over === text),
        );
    return versions
      .filter((version, index) => !isReplaced(version, index))
      .map(({text}) => text);
  }

  return {
    newName: () => `${kind}-${written.size + 1}`,
    nextText: (name: string) =>
      `${name} versión ${versionsOf(name).length + 1} 🚪`,
    wrote(name: string, version: Version) {
      written.set(name, [...versionsOf(name), version]);
      if (version.ending === 'saved') {
        report.work.push(kind);
      }
    },
    /** `held` is all that the server has from this driver. */
    check(driverId: string, held: {name: string; text: string}[]) {
      const own = [...written].filter(
        ([, [first]]) => driverOf(first.seat) === driverId,
      );
      for (const [name, versions] of own) {
        const copies = held.filter(copy => copy.name === name);
        const isMissing = copies.length
          ? !lastEdits(name).includes(copies[0].text)
          : versions.some(({ending}) => ending === 'saved');
        if (copies.length > 1 || isMissing) {
          report.violate(isMissing ? 'lost' : 'doubled', {copies, versions});
        }
      }
      held
        .filter(copy => !own.some(([name]) => name === copy.name))
        .forEach(copy => report.violate('never saved', copy));
    },
  };
}
