import { catalogRoutes } from './catalog-routes.js';
import { deskRoutes } from './desk-routes.js';

const forOperators = (route) => ({ ...route, access: ['admin'] });

export default { routes: [...deskRoutes, ...catalogRoutes].map(forOperators) };
