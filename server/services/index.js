import { bookingRoutes } from './booking-routes.js';
import { bookingDeadline } from './bookings.js';
import { serviceCases } from './cases.js';
import { chargeOutcomes, paymentLapse } from './checkout.js';
import { auditEscrow } from './escrow.js';
import { eraseAccount, erasureBlockers, outstanding, stopWork } from './leaving.js';
import { canSeeRequestPhotos } from './provider-views.js';
import { refundOutcomes } from './refunds.js';
import { requestRoutes } from './request-routes.js';
import { requestExpiry } from './requests.js';

export default {
  routes: [...requestRoutes, ...bookingRoutes],
  deadlines: [paymentLapse, requestExpiry, bookingDeadline],
  caseKinds: serviceCases,
  transferPurposes: { service_payment: chargeOutcomes, service_refund: refundOutcomes },
  photoPurposes: { service_request: canSeeRequestPhotos },
  hooks: { outstanding, stopWork, erasureBlockers, eraseAccount, audit: auditEscrow },
};
