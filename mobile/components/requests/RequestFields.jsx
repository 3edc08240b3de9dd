// The fields of a request, for posting and for editing. Each takes `{ values, change, errors }`.
import { limits } from '@greenstoop/core/limits.js';
import { LEEWAYS } from '@greenstoop/core/quote-terms.js';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { categoryLook } from '../../utils/catalogue';
import { AddressChooser } from '../addresses/AddressChooser';
import { Tiles } from '../calendar/Tiles';
import { WindowPicker } from '../calendar/WindowPicker';
import { leewayText } from '../terms/wording';
import { Fact, Field, IconDisc, RowGroup, SwitchRow, TextField } from '../ui';
import { PhotoPicker } from '../ui/PhotoPicker';
import { suggestedTasks, TaskPicker } from './TaskPicker';

const PARTS_OF_DAY = { morning: [8, 12], afternoon: [12, 16], evening: [16, 20], anyTime: [8, 20] };

export const missingOf = (required, values, t) =>
  Object.fromEntries(
    required
      .filter((name) => !values[name]?.trim())
      .map((name) => [name, t(`requests.form.missing.${name}`)]),
  );

export function CategoryField({ values, change, errors }) {
  const { t } = useTranslation();
  const format = useFormat();
  const categories = useConfig().categories.map((code) => ({
    value: code,
    title: format.category(code),
    picture: <IconDisc {...categoryLook(code)} size={40} />,
  }));

  // Typed tasks stay; those picked for the other kind of job go with it.
  function choose(category) {
    const dropped = category === values.category ? [] : suggestedTasks(values.category, t);
    change({ category, tasks: values.tasks.filter((task) => !dropped.includes(task)) });
  }

  return (
    <Field label={t('requests.form.category')} error={errors.category}>
      <Tiles
        label={t('requests.form.category')}
        columns={categories.length % 4 === 0 ? 4 : 3}
        options={categories}
        value={values.category}
        onChange={choose}
      />
    </Field>
  );
}

export function JobFields({ values, change, errors }) {
  const { t } = useTranslation();
  const { category } = values;
  return (
    <>
      <TextField
        label={t('requests.form.description')}
        placeholder={t([`requests.examples.${category}`, 'requests.examples.any'])}
        hint={t('requests.form.descriptionHint', {
          hint: t([`requests.hints.${category}`, 'requests.hints.any']),
        })}
        error={errors.description}
        multiline
        maxLength={limits.description}
        value={values.description}
        onChangeText={(description) => change({ description })}
      />
      <TaskPicker values={values} change={change} />
      <RowGroup>
        <SwitchRow
          title={t('requests.form.materials')}
          subtitle={t('requests.form.materialsHint')}
          value={values.needsMaterials}
          onChange={(needsMaterials) => change({ needsMaterials })}
        />
      </RowGroup>
      <PhotoPicker
        label={t('requests.form.photos')}
        optional
        max={limits.photosPerRequest}
        photos={values.photos}
        onChange={(photos) => change({ photos })}
      />
    </>
  );
}

export function VisitFields({ values, change, errors }) {
  const { t } = useTranslation();
  const format = useFormat();
  const presets = Object.entries(PARTS_OF_DAY).map(([part, [from, until]]) => ({
    from,
    until,
    name: t(`calendar.${part}`),
  }));
  return (
    <>
      <WindowPicker
        label={t('requests.form.when')}
        dayCount={7}
        presets={presets}
        value={values.window}
        onChange={(window) => change({ window })}
      />
      <Field label={t('requests.form.leeway')}>
        <Tiles
          label={t('requests.form.leeway')}
          columns={3}
          options={LEEWAYS.map((value) => ({ value, title: leewayText(value, { t, format }) }))}
          value={values.leewayHours}
          onChange={(leewayHours) => change({ leewayHours })}
        />
      </Field>
      <Field label={t('requests.form.where')} error={errors.addressId}>
        <AddressChooser value={values.addressId} onChange={({ id }) => change({ addressId: id })} />
      </Field>
      <Fact icon="lock-outline" text={t('requests.form.privacy')} />
    </>
  );
}
