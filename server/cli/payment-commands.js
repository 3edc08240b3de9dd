export function addPaymentCommands() {}
