export { PinPad as PinMap } from './PinPad';
