export { PinPad as PinMap } from './PinPad';

export const HAS_STREETS = false;
