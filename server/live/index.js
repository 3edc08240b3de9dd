import { expiry } from '../deadlines/deadlines.js';

export default { deadlines: [expiry('signInCodes')] };
