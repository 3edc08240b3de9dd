// The names that are suggested for an address, with their icons.
export const NAMED_PLACES = {
  home: 'home-variant-outline',
  work: 'office-building-outline',
  family: 'heart-outline',
};

const isNamed = ({ label }, place, t) =>
  [place, t(`addresses.labels.${place}`)].includes(label.toLowerCase());

export function addressIcon(address, t) {
  const place = Object.keys(NAMED_PLACES).find((place) => isNamed(address, place, t));
  return NAMED_PLACES[place] ?? 'map-marker-outline';
}

export function unusedLabel(addresses, t) {
  const place = Object.keys(NAMED_PLACES).find((place) => !addresses.some((one) => isNamed(one, place, t)));
  return place ? t(`addresses.labels.${place}`) : '';
}
