// Brings a coordinates library with it: what only measures imports distances.js.
import { readPair } from './coordinate-pairs.js';
import { markedPlace, viewCentre } from './map-links.js';

export * from './distances.js';

const LONGEST_TEXT = 8000;
// A shared place often comes as its name, then its link.
const LINK = /(?:^|[\s<("])((?:[a-z]+:\/\/|geo:|[a-z][a-z.]*\.[a-z]{2,}\/)[^\s<>]*)/i;

const linkIn = (text) => text.match(LINK)?.[1];

// Reads coordinates or a link, as maps apps copy them. Of a link it takes the destination or the last
// marker, and the centre of the view only if there is neither.
export function parseCoordinates(text) {
  if (text.trim() === '') return { error: 'empty' };
  if (text.length > LONGEST_TEXT) return { error: 'not_coordinates' };
  const link = linkIn(text);
  const value = link ? (markedPlace(link) ?? viewCentre(link)) : readPair(text);
  return value ? { value } : { error: link ? 'link_without_position' : 'not_coordinates' };
}

// Whether text that `parseCoordinates` has read gave only where a map was looking.
export const isOnlyAView = (text) => Boolean(linkIn(text)) && !markedPlace(linkIn(text));
