// The API's names carry a unit or a type, which people neither type nor need to read.
export const flagOf = (field) =>
  field
    .replace(/(?<=.)(Minor|Milli|BasisPoints|PhotoId)$/, '')
    .replace(/^is(?=[A-Z])/, '')
    .replace(/(?<=.)[A-Z]/g, '-$&')
    .toLowerCase();
