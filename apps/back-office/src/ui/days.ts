import dayjs from 'dayjs';
import customParseFormat from 'dayjs/plugin/customParseFormat';

dayjs.extend(customParseFormat);

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const FORMATS = ['D M YYYY', 'D M YY', 'D MMM YYYY', 'D MMM YY', 'YYYY M D'];

/** "2027-01-06" as "Wed 6 Jan 2027". */
export function formatDay(isoDate: string): string {
  return dayjs(isoDate).format('ddd D MMM YYYY');
}

/** As an ISO date. The day comes before the month, whatever the browser's language. */
export function parseDay(typed: string): string | null {
  const words =
    typed
      .trim()
      .toLowerCase()
      .replace(WEEKDAY, '')
      .match(/[a-z]+|\d+/g) ?? [];
  const plain = words
    .filter((word) => !/^(st|nd|rd|th)$/.test(word))
    .map((word) => word.replace(/^0(?=\d$)/, '').replace(/^([a-z])(..).*/, shortMonth));
  const day = dayjs(plain.join(' '), FORMATS, true);
  return day.isValid() && day.year() >= 2000 ? day.format('YYYY-MM-DD') : null;
}

function shortMonth(_word: string, first: string, rest: string): string {
  return first.toUpperCase() + rest;
}
