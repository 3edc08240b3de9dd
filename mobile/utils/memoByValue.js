import { replaceEqualDeep } from '@tanstack/react-query';
import { memo } from 'react';

// For a list's rows. A reload that adds one at the top gives every row beneath it a new object of the same value.
export const memoByValue = (Row) => memo(Row, (before, after) => replaceEqualDeep(before, after) === before);
