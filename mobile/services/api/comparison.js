export const quotesOnRequest = (id) => ({ path: `/service-requests/${id}/quotes`, persist: true });
export const quoteRecord = (id) => ({ path: `/quotes/${id}` });
