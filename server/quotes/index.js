import { eraseAccount, outstanding, stopWork } from './leaving.js';
import { canSeeRequestPhotos } from './provider-views.js';
import { requestExpiry } from './requests.js';
import { requestRoutes } from './routes.js';

export default {
  routes: requestRoutes,
  deadlines: [requestExpiry],
  photoPurposes: { service_request: canSeeRequestPhotos },
  hooks: { outstanding, stopWork, eraseAccount },
};
