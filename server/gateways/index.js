import { stuckTransferCase } from './stuck.js';
import {
  STUCK_CASE,
  eraseTransferDetails,
  hasUnsettledTransfers,
  hurryTransfers,
  unsettledTransfers,
} from './transfers.js';

export default {
  deadlines: [unsettledTransfers],
  caseKinds: { [STUCK_CASE]: stuckTransferCase },
  hooks: {
    freezeLifted: hurryTransfers,
    erasureBlockers: async (ctx, user) =>
      (await hasUnsettledTransfers(ctx, user.id)) ? ['A payment, refund or payout has not settled'] : [],
    eraseAccount: eraseTransferDetails,
  },
};
