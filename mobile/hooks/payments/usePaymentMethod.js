import { useState } from 'react';
import { useConfig } from '../../context/AppContext';

// The ways to pay that are open, and the chosen one: by card where there is the choice.
export function usePaymentMethod({ isTooLateForTransfer } = {}) {
  const { acceptsCards, settings } = useConfig();
  const [chosen, choose] = useState();
  const canTransfer = settings.transferInstructions && !isTooLateForTransfer;
  const methods = [acceptsCards && 'card', canTransfer && 'transfer'].filter(Boolean);
  return { methods, method: methods.includes(chosen) ? chosen : methods[0], choose };
}
