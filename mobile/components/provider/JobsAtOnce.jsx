import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { useAction } from '../../hooks/useAction';
import { setJobsAtOnce } from '../../services/api/leads';
import { Chips, Field } from '../ui';

const USUAL = [1, 2, 3, 4, 5, 6, 8, 10, 15, 20];

// Saves as soon as it is changed.
export function JobsAtOnce() {
  const { t } = useTranslation();
  const format = useFormat();
  const { jobsAtOnce } = useUser().profile;
  const save = useAction(setJobsAtOnce, { success: t('provider.jobsAtOnce.saved') });
  const counts = [...new Set([...USUAL, jobsAtOnce])].sort((a, b) => a - b);
  return (
    <Field label={t('provider.jobsAtOnce.title')} hint={t('provider.jobsAtOnce.hint')}>
      <Chips
        label={t('provider.jobsAtOnce.title')}
        options={counts.map((value) => ({ value, label: format.number(value) }))}
        value={save.isBusy || save.isDone ? save.input : jobsAtOnce}
        onChange={save.run}
      />
    </Field>
  );
}
