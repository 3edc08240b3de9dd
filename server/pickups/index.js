import { caseKinds } from './case-kinds.js';
import { pickupDeadlines } from './deadlines.js';
import { hooks } from './hooks.js';
import { canSeePhoto } from './reading.js';
import { routes } from './routes.js';

export default {
  routes,
  deadlines: [pickupDeadlines],
  caseKinds,
  photoPurposes: { pickup: canSeePhoto },
  hooks,
};
