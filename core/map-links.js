// Where the links of maps apps keep a position. Each reader gives `{ lat, lng }`, or nothing.
import { readPair } from './coordinate-pairs.js';

const withNumbers = (source) => new RegExp(source.replaceAll('#', '(-?\\d+(?:\\.\\d+)?)'), 'gi');

const GOOGLE_MARKER = withNumbers('!3d#!4d#');
const GOOGLE_STOP = withNumbers('!1d#!2d#');
const GEO_URI = withNumbers('^geo:#,#');
const VIEWS = [withNumbers('/@#,#'), withNumbers('map=[\\d.]+/#/#')];

const DESTINATION_FIELDS = ['daddr', 'destination', 'route', 'to'];
// `ll` is Apple's and Waze's marker, and only the view where Google also gives `q`.
const MARKER_FIELDS = ['coordinate', 'q', 'query', 'pt', 'll'];
const VIEW_FIELDS = ['center', 'sll', 'cp'];
// Earlier stops, a name, or a label, as in "A to:B", "A;B", "Name@B", "loc:B", "ll.B" and "B(Label)".
const AROUND_PAIR = /^.*(to:|;|@|loc:|ll\.)|(?!^)\(.*$/g;
const LONGITUDE_FIRST = /^(https?:\/\/)?[\w.]*\byandex\./i;

function decode(text) {
  try {
    return decodeURIComponent(text.replaceAll('+', ' '));
  } catch {
    return text;
  }
}

const lastNumbers = (link, pattern) => [...decode(link).matchAll(pattern)].at(-1)?.slice(1) ?? [];
const toPin = (numbers) => readPair(numbers.join(', '));
const field = (link, name) => decode(link.match(new RegExp(`[?&]${name}=([^&#]*)`))?.[1] ?? '');

function inFields(link, names) {
  const read = (text) => (LONGITUDE_FIRST.test(link) ? toPin(text.split(',').reverse()) : readPair(text));
  return names
    .map((name) => read(field(link, name).replace(AROUND_PAIR, '').replace('~', ',')))
    .find(Boolean);
}

// What Google's path names after /dir/, /place/ or /search/, up to its view and data.
function lastInPath(link, kinds) {
  const stops = link.match(new RegExp(`/(?:${kinds})/(.*?)/?(?:/@|/data=|\\?|$)`))?.[1] ?? '';
  return readPair(decode(stops.split('/').at(-1)).replace(/^'(.*)'$/, '$1'));
}

function inGeoUri(link) {
  const pin = toPin(lastNumbers(link, GEO_URI));
  // "geo:0,0" stands for no position.
  return pin?.lat || pin?.lng ? pin : null;
}

export const markedPlace = (link) =>
  inFields(link, DESTINATION_FIELDS) ??
  lastInPath(link, 'dir') ??
  (link.includes('/dir/') ? toPin(lastNumbers(link, GOOGLE_STOP).reverse()) : null) ??
  toPin(lastNumbers(link, GOOGLE_MARKER)) ??
  toPin([field(link, 'mlat'), field(link, 'mlon')]) ??
  inFields(link, MARKER_FIELDS) ??
  lastInPath(link, 'place|search') ??
  inGeoUri(link);

export const viewCentre = (link) =>
  VIEWS.map((view) => toPin(lastNumbers(link, view))).find(Boolean) ?? inFields(link, VIEW_FIELDS);
