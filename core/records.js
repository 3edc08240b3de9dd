// The same as { ...record, ...more }, for code that runs on every row. Where a literal starts with an
// object's spread and then adds fields, Node 20 gives each result a shape of its own, which makes it
// several times slower to build, read and collect.
export const extend = (record, more) => ({ ...null, ...record, ...more });
