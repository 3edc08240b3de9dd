import { useDeferredValue, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { useStore } from '../../utils/store';
import { Column, Layer, PagedList } from '../ui';

function SortedList({ sort, isShown, isWhole, propsOf, ref }) {
  const list = useRef(null);
  const laterPropsOf = useDeferredValue(propsOf);
  const describe = isShown ? propsOf : laterPropsOf;
  const drawn = useMemo(() => {
    const { items, ...props } = describe(sort);
    return (
      <PagedList ref={list} items={isWhole ? items : items.slice(0, props.initialNumToRender)} {...props} />
    );
  }, [describe, sort, isWhole]);

  const showTop = () => list.current.scrollToOffset({ offset: 0, animated: false });
  useImperativeHandle(ref, () => ({ showTop }), []);
  useEffect(() => void (isWhole || showTop()), [isWhole]);

  return <Layer isShown={isShown}>{drawn}</Layer>;
}

// One list for each of `sorts`, with the props that `propsOf(sort)` gives. The others wait out of sight with
// their first screenful drawn, so that a tap only uncovers one. It gets its other rows once it is `settled`.
export function SortedLists({ sorts, tapped, settled, propsOf, ref }) {
  const wanted = useStore(tapped);
  const shown = sorts.includes(wanted) ? wanted : settled;
  return (
    <Column grow>
      {sorts.map((sort) => (
        <SortedList
          key={sort}
          ref={sort === shown ? ref : undefined}
          sort={sort}
          isShown={sort === shown}
          isWhole={sort === settled}
          propsOf={propsOf}
        />
      ))}
    </Column>
  );
}
