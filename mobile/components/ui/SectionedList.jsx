import { Section } from './Card';
import { PagedList } from './PagedList';

// Several paged queries as one list: each section `{ title, query, items, renderItem }` follows the whole of
// the one before it. Takes PagedList's other props.
export function SectionedList({ sections, ...list }) {
  const unfinished = sections.findIndex(({ query }) => !query.data || query.hasNextPage);
  const shown = unfinished < 0 ? sections : sections.slice(0, unfinished + 1);
  const rows = shown.flatMap(({ title, query, items = query.items, renderItem }) =>
    items.map((item, index) => ({
      key: `${title}:${item.id}`,
      title: index === 0 && title,
      item,
      renderItem,
    })),
  );
  const refetch = () => Promise.all(sections.map(({ query }) => query.refetch()));

  return (
    <PagedList
      query={{ ...shown.at(-1).query, refetch }}
      items={rows}
      renderItem={({ title, item, renderItem }) =>
        title ? <Section title={title}>{renderItem(item)}</Section> : renderItem(item)
      }
      {...list}
    />
  );
}
