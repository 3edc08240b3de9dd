import { useTranslation } from 'react-i18next';
import { Column, Fact } from '../ui';

// A request's tasks. With `leftOut`, each says whether a quote covers it.
export function TaskList({ tasks, leftOut }) {
  const { t } = useTranslation();
  if (!tasks?.length) return null;
  return (
    <Column gap="xs">
      {tasks.map((task, index) =>
        leftOut?.includes(index) ? (
          <Fact key={task} icon="close" color="warning" text={t('terms.leftOut', { task })} />
        ) : (
          <Fact key={task} icon={leftOut ? 'check' : 'circle-small'} color="text" text={task} />
        ),
      )}
    </Column>
  );
}
