import {SECOND} from '../src/domain/time';

/** A control character in a file's cell or a name must not steer the terminal. */
function plain(text: string): string {
  return text.replace(/(?!\n)\p{Cc}/gu, ' ');
}

export function say(text: string): void {
  console.log('%s', plain(text));
}

export function warn(text: string): void {
  console.error('%s', plain(text));
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

/** Reports at most once a second, so quick work says nothing. */
export function createProgress(): (text: string) => void {
  let last = Date.now();
  return text => {
    if (Date.now() - last >= SECOND) {
      last = Date.now();
      warn(text);
    }
  };
}
