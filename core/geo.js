import { plainDigits } from './typed-numbers.js';

export * from './distances.js';

const WITH_POINTS = /^(?!-?\d+,\d+$)(-?\d+(?:\.\d+)?)\s*[,;\s]\s*(-?\d+(?:\.\d+)?)$/;
const WITH_COMMAS = /^(-?\d+,\d+)\s*[,;\s]\s*(-?\d+,\d+)$/;
const IN_MAPS_LINK = /[@=:](-?\d+\.\d+),(-?\d+\.\d+)/;

// Reads "40.68, -73.94", "40,68; -73,94" or a maps link, as copied from a maps app.
export function parseCoordinates(text) {
  const typed = plainDigits(text)
    .replace(/\u066b/g, '.')
    .replace(/\u060c/g, ',')
    .replace(/\u2212/g, '-')
    .replace(/[()°]/g, '')
    .trim();
  if (typed === '') return { error: 'empty' };
  const pair = typed.match(WITH_POINTS) ?? typed.match(WITH_COMMAS) ?? typed.match(IN_MAPS_LINK);
  const [lat, lng] = pair?.slice(1).map((part) => Number(part.replace(',', '.'))) ?? [];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { value: { lat, lng } } : { error: 'not_coordinates' };
}
