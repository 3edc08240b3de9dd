import { toInstants } from '../../services/api/calendar';
import { sendQuote } from '../../services/api/leads';
import { storeRecord } from '../../services/api/queries';
import { requestRecord } from '../../services/api/serviceRequests';
import { useAction } from '../useAction';

// `run(terms)` quotes on the request as the provider sees it now. The options are useAction's.
export function useSendQuote(lead, { onSuccess, ...options }) {
  async function send({ priceMinor, kind, leftOutTasks, workMinutes, includesMaterials, note, ...window }) {
    const terms = { priceMinor, kind, leftOutTasks, workMinutes, includesMaterials, note };
    return sendQuote({
      requestId: lead.id,
      requestVersion: lead.version,
      ...terms,
      ...(await toInstants(window)),
    });
  }
  return useAction(send, {
    ...options,
    async onSuccess(myQuote) {
      storeRecord(requestRecord(lead.id), { ...lead, myQuote, changedSinceQuote: [] });
      await onSuccess?.();
    },
  });
}
