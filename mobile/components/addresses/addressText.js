import { dotted } from '../../utils/format';

export const accessNotes = ({ floor, gate, landmark }, t) =>
  dotted(floor && t('addresses.onFloor', { floor }), gate, landmark);
