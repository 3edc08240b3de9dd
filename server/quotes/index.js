import { addressChanged, addressRemoved } from './editing.js';
import { quoteLapse } from './lapses.js';
import { eraseAccount, outstanding } from './leaving.js';
import { lateNews } from './news.js';
import { canSeeRequestPhotos } from './provider-views.js';
import { requestDeadline } from './requests.js';
import { requestRoutes } from './routes.js';

export default {
  routes: requestRoutes,
  deadlines: [requestDeadline, quoteLapse, lateNews],
  photoPurposes: { service_request: canSeeRequestPhotos },
  hooks: { outstanding, eraseAccount, addressChanged, addressRemoved },
};
