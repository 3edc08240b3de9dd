import { expiredSessions } from '../sessions/sessions.js';
import { addressRoutes } from './address-routes.js';
import { accountAdminRoutes } from './admin-routes.js';
import { deletionCases, erasures } from './deletion.js';
import { accountRoutes } from './routes.js';

export default {
  routes: [...accountRoutes, ...addressRoutes, ...accountAdminRoutes],
  deadlines: [erasures, expiredSessions],
  caseKinds: deletionCases,
  photoPurposes: { avatar: () => true, identity: () => false },
};
