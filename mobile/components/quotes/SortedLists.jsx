import { Activity, Fragment, useState } from 'react';
import { Column } from '../ui';

// One list for each of `sorts`. The others wait out of sight with their first screenful drawn, which halves the
// time of a tap. That rests on a hidden FlatList drawing `initialNumToRender` rows and no more, so React and
// React Native are pinned, and e2e/quotes.spec.js fails if it stops being so.
export function SortedLists({ sorts, chosen, renderList }) {
  const [{ shown, timesLeft }, setHistory] = useState({ shown: chosen, timesLeft: {} });
  if (shown !== chosen) {
    setHistory({ shown: chosen, timesLeft: { ...timesLeft, [shown]: (timesLeft[shown] ?? 0) + 1 } });
  }
  return sorts.map((sort) => (
    <Column key={sort} gap="none" grow={sort === chosen} aria-hidden={sort !== chosen}>
      <Activity mode={sort === chosen ? 'visible' : 'hidden'}>
        {/* A list that was left starts again at its top. */}
        <Fragment key={timesLeft[sort]}>{renderList(sort)}</Fragment>
      </Activity>
    </Column>
  ));
}
