import { caseKinds } from './case-kinds.js';
import { pickupDeadlines } from './deadlines.js';
import { hooks } from './hooks.js';
import { photoPurposes } from './reading.js';
import { routes } from './routes.js';
import { seriesDeadlines } from './series.js';

export default {
  routes,
  deadlines: [pickupDeadlines, seriesDeadlines],
  caseKinds,
  photoPurposes,
  hooks,
};
