import { catalogRoutes } from './catalog-routes.js';
import { deskRoutes } from './desk-routes.js';
import { payoutRoutes } from './payout-routes.js';

const forOperators = (route) => ({ ...route, access: ['admin'] });

export default { routes: [...deskRoutes, ...payoutRoutes, ...catalogRoutes].map(forOperators) };
