// Time-ordered, so that new rows land at the end of an index and same-instant rows keep their order.
export { v7 as newId } from 'uuid';
