import { canSeeMessagePhoto } from './reading.js';
import { eraseThreads, reportCases } from './reports.js';
import { messageRoutes } from './routes.js';

export default {
  routes: messageRoutes,
  caseKinds: reportCases,
  photoPurposes: { message: canSeeMessagePhoto },
  hooks: { eraseAccount: eraseThreads },
};
