import { placeOfTask, termLimits, tidyTasks } from '@greenstoop/core/quote-terms.js';
import { useTranslation } from 'react-i18next';
import { Chips, Column, Field, IconButton, TextField } from '../ui';

// A category that the operator added has no suggestions.
export const suggestedTasks = (category, t) =>
  tidyTasks(t(`requests.suggestions.${category}`, { defaultValue: '' }).split('|'));

// `values.typedTask` is what stands in the box. It is sent with the rest even if it was never added.
export function TaskPicker({ values: { category, tasks, typedTask }, change }) {
  const { t } = useTranslation();
  const isFull = tasks.length >= termLimits.tasks;
  const suggested = suggestedTasks(category, t).map((task) => tasks[placeOfTask(tasks, task)] ?? task);
  const options = tidyTasks([...suggested, ...tasks]).map((task) => {
    const isOn = tasks.includes(task);
    return { value: task, label: task, icon: isOn ? 'check' : 'plus', disabled: isFull && !isOn };
  });
  const pick = (picked) =>
    change({ tasks: picked, ...(picked.length >= termLimits.tasks && { typedTask: '' }) });
  const add = () => change({ tasks: tidyTasks([...tasks, typedTask]), typedTask: '' });

  return (
    <Column>
      <Field
        label={t('requests.form.tasks')}
        optional
        hint={t(isFull ? 'requests.form.tasksFull' : 'requests.form.tasksHint', { most: termLimits.tasks })}
      >
        {options.length > 0 && (
          <Chips label={t('requests.form.tasks')} options={options} value={tasks} onChange={pick} />
        )}
      </Field>
      {!isFull && (
        <TextField
          label={t('requests.form.ownTask')}
          maxLength={termLimits.task}
          enterKeyHint="done"
          value={typedTask}
          onChangeText={(typed) => change({ typedTask: typed })}
          onSubmitEditing={add}
          end={
            <IconButton
              icon="plus"
              label={t('requests.form.addTask')}
              disabled={!typedTask.trim()}
              onPress={add}
            />
          }
        />
      )}
    </Column>
  );
}
