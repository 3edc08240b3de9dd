import { bookRoutes } from './book-routes.js';
import { catalogRoutes } from './catalog-routes.js';
import { lookUpRoutes } from './look-up-routes.js';
import { lostPurposes } from './lost-payments.js';
import { payoutRoutes } from './payout-routes.js';
import { restoreCases } from './restore-case.js';
import { shortfallCases } from './shortfalls.js';
import { waitingRoutes } from './waiting-routes.js';

const forOperators = (route) => ({ ...route, access: ['admin'] });

export default {
  routes: [...waitingRoutes, ...bookRoutes, ...lookUpRoutes, ...payoutRoutes, ...catalogRoutes].map(
    forOperators,
  ),
  caseKinds: { ...restoreCases, ...shortfallCases },
  transferPurposes: lostPurposes,
};
