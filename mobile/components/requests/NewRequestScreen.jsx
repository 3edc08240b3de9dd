import { REQUEST_LIFETIME } from '@greenstoop/core/booking-states.js';
import { HOUR } from '@greenstoop/core/durations.js';
import { limits } from '@greenstoop/core/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfig, useFormat } from '../../context/AppContext';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useRequestForm } from '../../hooks/requests/useRequestForm';
import { toast } from '../../services/toast';
import { categoryLook } from '../../utils/catalogue';
import { AddressChooser } from '../addresses/AddressChooser';
import { Button, Callout, Fact, Field, Header, IconDisc, Screen, Text, TextField } from '../ui';
import { PhotoPicker } from '../ui/PhotoPicker';
import { Tiles } from '../calendar/Tiles';
import { WindowPicker } from '../calendar/WindowPicker';

const PARTS_OF_DAY = { morning: [8, 12], afternoon: [12, 16], evening: [16, 20], anyTime: [8, 20] };

function JobFields({ values, change, errors }) {
  const { t } = useTranslation();
  const format = useFormat();
  const categories = useConfig().categories.map((code) => ({
    value: code,
    title: format.category(code),
    picture: <IconDisc {...categoryLook(code)} size={40} />,
  }));
  return (
    <>
      <Field label={t('requests.form.category')} error={errors.category}>
        <Tiles
          label={t('requests.form.category')}
          columns={categories.length % 4 === 0 ? 4 : 3}
          options={categories}
          value={values.category}
          onChange={(category) => change({ category })}
        />
      </Field>
      <TextField
        label={t('requests.form.description')}
        placeholder={t('requests.form.descriptionExample')}
        hint={t('requests.form.descriptionHint')}
        error={errors.description}
        multiline
        maxLength={limits.description}
        value={values.description}
        onChangeText={(description) => change({ description })}
      />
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

function VisitFields({ values, change, errors }) {
  const { t } = useTranslation();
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
      <Field label={t('requests.form.where')} error={errors.addressId}>
        <AddressChooser value={values.addressId} onChange={({ id }) => change({ addressId: id })} />
      </Field>
      <Fact icon="lock-outline" text={t('requests.form.privacy')} />
      <Fact icon="tag-outline" text={t('requests.form.free', { hours: REQUEST_LIFETIME / HOUR })} />
    </>
  );
}

const STEPS = [
  { name: 'job', Fields: JobFields, required: ['category', 'description'] },
  { name: 'visit', Fields: VisitFields, required: ['addressId'] },
];

export default function NewRequestScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { values, change, isReady, post } = useRequestForm();
  const [{ current, wasTried }, setProgress] = useState({ current: 0 });
  const { Fields, required } = STEPS[current];
  const isLast = current === STEPS.length - 1;
  const missing = required.filter((name) => !values[name]?.trim());
  const errors = Object.fromEntries(missing.map((name) => [name, t(`requests.form.missing.${name}`)]));

  const stepBack = current > 0 ? () => setProgress({ current: current - 1 }) : undefined;
  useHardwareBack(stepBack);

  function advance() {
    if (missing.length > 0) {
      setProgress({ current, wasTried: true });
      toast.error(t('common.checkFields'));
    } else if (isLast) post.run();
    else setProgress({ current: current + 1 });
  }

  const header = (
    <Header
      title={t('requests.form.title')}
      steps={{ names: STEPS.map(({ name }) => t(`requests.form.steps.${name}`)), current }}
      back={stepBack}
    />
  );
  const footer = isLast ? (
    <>
      {post.error && <Callout tone="danger" text={post.errorText} />}
      <Text variant="label" align="center" maxFontSizeMultiplier={1.3}>
        {format.category(values.category)} ·{' '}
        {format.window(values.window.windowStart, values.window.windowEnd)}
      </Text>
      <Button title={t('requests.form.submit')} busy={post.isBusy} needsNetwork onPress={advance} />
    </>
  ) : (
    <Button title={t('common.continue')} onPress={advance} />
  );

  return (
    <Screen key={current} header={header} footer={footer}>
      {isReady && <Fields values={values} change={change} errors={wasTried ? errors : {}} />}
    </Screen>
  );
}
