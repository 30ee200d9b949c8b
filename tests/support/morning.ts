import {HOUR} from '../../src/domain/time';

const thisHour = Math.floor(Date.now() / HOUR);
const hoursBehind = ((thisHour + 2) % 24) - 12;

/** A zone where it is now ten in the morning, so that no test meets midnight by chance. */
export const TIME_ZONE =
  hoursBehind === 0
    ? 'Africa/Abidjan'
    : `Etc/GMT${hoursBehind > 0 ? '+' : ''}${hoursBehind}`;

export const NINE_AM = (thisHour - 1) * HOUR;
