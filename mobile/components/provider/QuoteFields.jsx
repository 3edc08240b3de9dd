// The parts of the quote form. Each takes the lead and what useQuoteForm gives.
import { QUOTE_KINDS } from '@greenstoop/core/quote-terms.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/AppContext';
import { fonts } from '../../styles/fonts';
import { ARRIVAL_SLOTS, slotStanding, suggestedArrival } from '../../utils/arrivalSlots';
import { dayOf } from '../../utils/wallClock';
import { Stepper } from '../calendar/Stepper';
import { WindowPicker } from '../calendar/WindowPicker';
import { workText } from '../terms/wording';
import {
  Button,
  Callout,
  Card,
  Column,
  Divider,
  Field,
  Icon,
  ListRow,
  RowGroup,
  Segmented,
  SwitchRow,
  Text,
  TextField,
} from '../ui';
import { Figures } from '../wallet/Figures';

const PRICE_DIGITS = { fontFamily: fonts.bold, fontSize: 22 };
const WORK_HOURS = [0.25, 0.5, 0.75, 1, 1.5, 2, 3, 4, 5, 6, 8, 10, 48, 72, 96, 120, 168, 240, 336];
const WORK_LENGTHS = WORK_HOURS.map((hours) => hours * 60);

export function PriceCard({ form: { values, change, price, priced }, wasTried, inputRef }) {
  const { t } = useTranslation();
  const format = useFormat();
  // These two would otherwise show while the first digits are being typed.
  const unfinished = {
    empty: t('provider.form.priceMissing'),
    too_low: t('provider.form.priceTooLow', { lowest: format.money(price.lowest ?? 0) }),
  }[price.error];
  return (
    <Card>
      <Segmented
        label={t('provider.form.kind')}
        options={QUOTE_KINDS.map((value) => ({ value, label: t(`terms.kinds.${value}`) }))}
        value={values.kind}
        onChange={(kind) => change({ kind })}
      />
      <TextField
        ref={inputRef}
        label={t('provider.form.price')}
        unit={format.currencySign}
        inputMode="decimal"
        maxLength={20}
        maxFontSizeMultiplier={1.4}
        style={PRICE_DIGITS}
        hint={t(`provider.form.priceHints.${values.kind}`)}
        error={unfinished ? wasTried && unfinished : price.error}
        value={values.price}
        onChangeText={(typed) => change({ price: typed })}
      />
      {priced && (
        <Column gap="sm" aria-live="polite">
          <Figures
            items={[
              { label: t('provider.youReceive'), value: format.money(priced.priceMinor) },
              { label: t('provider.theyPay'), value: format.money(priced.totalMinor) },
            ]}
          />
          <Divider />
          <Text variant="small" color="muted" align="center">
            {t('provider.form.extras', {
              fee: format.money(priced.feeMinor),
              tax: format.money(priced.taxMinor),
            })}
          </Text>
        </Column>
      )}
    </Card>
  );
}

export function CoverField({ lead: { tasks, needsMaterials }, form: { values, change, offer } }) {
  const { t } = useTranslation();
  const leftOut = offer.leftOutTasks.map((index) => tasks[index]);
  return (
    <Field label={t('provider.form.covers')} hint={tasks.length > 0 && t('provider.form.coversHint')}>
      <RowGroup>
        {tasks.map((task) => {
          const isCovered = !leftOut.includes(task);
          const toggled = isCovered ? [...leftOut, task] : leftOut.filter((other) => other !== task);
          return (
            <ListRow
              key={task}
              role="checkbox"
              label={task}
              aria-checked={isCovered}
              title={task}
              end={
                <Icon
                  name={isCovered ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  color={isCovered ? 'primary' : 'outline'}
                  size={26}
                />
              }
              onPress={() => change({ leftOut: toggled })}
            />
          );
        })}
        <SwitchRow
          title={t('terms.withMaterials')}
          subtitle={needsMaterials && t('provider.form.materialsAsked')}
          value={values.includesMaterials}
          onChange={(includesMaterials) => change({ includesMaterials })}
        />
      </RowGroup>
    </Field>
  );
}

export function WorkField({ form: { values, change } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const step = (label, workMinutes) => ({
    label,
    disabled: !workMinutes,
    onPress: () => change({ workMinutes }),
  });
  const shorter = WORK_LENGTHS.filter((minutes) => minutes < values.workMinutes).pop();
  const longer = WORK_LENGTHS.find((minutes) => minutes > values.workMinutes);
  return (
    <Card>
      <Stepper
        name={t('provider.form.work')}
        figure={workText(values.workMinutes, { t, format })}
        down={step(t('provider.form.shorter'), shorter)}
        up={step(t('provider.form.longer'), longer)}
      />
    </Card>
  );
}

function Clash({ lead, form: { values, change, now } }) {
  const { t } = useTranslation();
  const window = suggestedArrival(lead, values.workMinutes, now);
  const words = { window: useFormat().window(window.windowStart, window.windowEnd) };
  return (
    <Callout
      tone="danger"
      icon="calendar-alert"
      title={t('provider.form.clash')}
      text={t('provider.form.clashHint')}
    >
      <Button
        small
        variant="outline"
        title={t('provider.form.useWindow', words)}
        onPress={() => change({ window })}
      />
    </Callout>
  );
}

export function ArrivalField({ lead, form }) {
  const { t } = useTranslation();
  const { values, change, now } = form;

  function noteOn(window) {
    const standing = slotStanding({ ...window, workMinutes: values.workMinutes }, lead, now);
    return standing && t(`provider.form.slots.${standing}`);
  }

  return (
    <>
      <WindowPicker
        label={t('provider.form.arrival')}
        dayCount={3}
        presets={ARRIVAL_SLOTS}
        noteOn={noteOn}
        firstDay={dayOf(lead.windowStart)}
        value={values.window}
        onChange={(window) => change({ window })}
      />
      {form.isClashing && <Clash lead={lead} form={form} />}
    </>
  );
}
