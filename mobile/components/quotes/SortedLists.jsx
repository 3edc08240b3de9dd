import { QUOTE_SORTS } from '@greenstoop/core/quote-comparison.js';
import { Activity, Fragment, useState } from 'react';
import { createStore, useStore } from '../../utils/store';
import { Column } from '../ui';

// Which sort is chosen. It is a store, so that a tap redraws the tabs and not the screen around them.
export function useSorting() {
  const [sorting] = useState(() => createStore({ sort: QUOTE_SORTS[0], timesLeft: {} }));
  return sorting;
}

export function chooseSort(sorting, chosen) {
  const { sort, timesLeft } = sorting.get();
  sorting.set({ sort: chosen, timesLeft: { ...timesLeft, [sort]: (timesLeft[sort] ?? 0) + 1 } });
}

// `lists` has one for each sort. With `drawsAhead` the others wait out of sight, so a tap has no card to draw.
export function SortedLists({ sorting, lists, drawsAhead }) {
  const { sort, timesLeft } = useStore(sorting);
  return QUOTE_SORTS.map((name, index) => {
    const isShown = name === sort;
    if (!isShown && !drawsAhead) return null;
    return (
      <Column key={name} gap="none" grow={isShown} aria-hidden={!isShown}>
        <Activity mode={isShown ? 'visible' : 'hidden'}>
          {/* A list that was left starts again at its top, with one screenful. */}
          <Fragment key={timesLeft[name]}>{lists[index]}</Fragment>
        </Activity>
      </Column>
    );
  });
}
