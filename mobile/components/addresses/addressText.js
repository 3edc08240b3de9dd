import { dotted } from '../../utils/format';

export const NAMED_PLACES = {
  home: 'home-variant-outline',
  work: 'office-building-outline',
  family: 'heart-outline',
};

export function addressIcon({ label }, t) {
  const place = Object.keys(NAMED_PLACES).find((name) =>
    [name, t(`addresses.labels.${name}`)].includes(label.toLowerCase()),
  );
  return NAMED_PLACES[place] ?? 'map-marker-outline';
}

export const accessNotes = ({ floor, gate, landmark }, t) =>
  dotted(floor && t('addresses.onFloor', { floor }), gate, landmark);
