import { convert } from 'geo-coordinates-parser';
import { plainDigits } from './typed-numbers.js';

const LONGEST_PAIR = 100;
const COMPASS_WORDS = {
  N: /north|شمال(اً|ًا|ا)?/gi,
  S: /south|جنوب(اً|ًا|ا)?/gi,
  E: /east|شرق(اً|ًا|ا)?/gi,
  W: /west|غرب(اً|ًا|ا)?/gi,
};

const degrees = (sides, number) => `([${sides}]?) ?([+-]?${number}) ?°? ?([${sides}]?)`;
const pairOf = (number) => new RegExp(`^${degrees('NS', number)} ?[,;/ ] ?${degrees('EW', number)}$`, 'i');
const WITH_POINTS = pairOf('\\d+(?:\\.\\d+)?');
const WITH_COMMAS = pairOf('\\d+,\\d+');
const ONE_NUMBER = /^[+-]?\d+,\d+$/;
const HAS_MINUTES = /\d ?[°:] ?\d|^[NS] ?\d+ \d|^\d+ \d.*[EW]$/i;

function tidy(text) {
  // Unicode's compatibility forms would turn the first two into other things.
  const plain = plainDigits(text.replace(/[º˚]/g, '°').replace(/´/g, "'"))
    .replace(/\u066b/g, '.')
    .replace(/\u060c/g, ',')
    .replace(/[\u2212\u2013]/g, '-')
    .replace(/[()[\]\s]+/g, ' ');
  return Object.entries(COMPASS_WORDS)
    .reduce((tidied, [side, word]) => tidied.replace(word, side), plain)
    .trim();
}

const signed = (amount, isNegative) => (isNegative ? -Math.abs(amount) : amount);

// The library would take a short decimal, such as 40.50, for 40° 50′.
function readDecimals(typed) {
  const parts = ONE_NUMBER.test(typed) ? null : (typed.match(WITH_POINTS) ?? typed.match(WITH_COMMAS));
  const read = ([before, number, after]) =>
    signed(Number(number.replace(',', '.')), /[SW]/i.test(before + after));
  return parts && { lat: read(parts.slice(1, 4)), lng: read(parts.slice(4)) };
}

function readMinutes(typed) {
  if (!HAS_MINUTES.test(typed)) return null;
  try {
    const read = convert(typed, 6);
    // It drops the sign of -0° 07′.
    return {
      lat: signed(read.decimalLatitude, typed.startsWith('-')),
      lng: signed(read.decimalLongitude, typed.includes('-', 1)),
    };
  } catch {
    return null;
  }
}

// A latitude and a longitude, in decimals or in degrees and minutes, as `{ lat, lng }`; else null.
export function readPair(text) {
  const typed = tidy(text);
  if (typed.length > LONGEST_PAIR) return null;
  const pin = readDecimals(typed) ?? readMinutes(typed);
  return pin && Math.abs(pin.lat) <= 90 && Math.abs(pin.lng) <= 180 ? pin : null;
}
