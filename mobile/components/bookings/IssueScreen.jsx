import { limits } from '@greenstoop/core/limits.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, useUser } from '../../context/AppContext';
import { takeBookingStep } from '../../services/api/bookings';
import { Callout, TextField } from '../ui';
import { PhotoPicker } from '../ui/PhotoPicker';
import { BookingForm, WithBooking, useBookingForm } from './BookingForm';

const INPUTS = {
  dispute: (reason, photoIds) => ({ reason, photoIds }),
  answer: (text, photoIds) => ({ text, photoIds }),
  contest: (reason) => ({ reason }),
};

// A resident raises an issue here. A provider answers one, or contests a no-show.
function IssueForm({ booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [wasTried, setTried] = useState(false);
  const providersStep = booking.noShow ? 'contest' : 'answer';
  const step = useUser().role === 'resident' ? 'dispute' : providersStep;
  const form = useBookingForm(
    booking,
    step,
    { text: '', photos: [] },
    {
      write: ({ text, photos }, options) =>
        takeBookingStep(
          booking.id,
          step,
          INPUTS[step](
            text,
            photos.map(({ id }) => id),
          ),
          options,
        ),
      success: t(`bookings.issue.${step}.done`),
    },
  );
  const { text, photos } = form.draft;
  const hasText = text.trim() !== '';

  function submit() {
    setTried(true);
    if (hasText) form.send.run();
  }

  return (
    <BookingForm
      booking={booking}
      form={form}
      isPossible={booking.actions.includes(step)}
      title={t(`bookings.issue.${step}.action`)}
      submit={{ title: t('bookings.issue.send'), onPress: submit }}
    >
      <Callout text={t(`bookings.issue.${step}.hint`, { total: format.money(booking.amountMinor) })} />
      <TextField
        label={t('bookings.issue.field')}
        placeholder={t('bookings.issue.example')}
        multiline
        maxLength={limits.description}
        error={wasTried && !hasText && 'empty'}
        value={text}
        onChangeText={(typed) => form.change({ text: typed })}
      />
      {step !== 'contest' && (
        <PhotoPicker
          label={t('bookings.issue.photos')}
          optional
          max={limits.photosPerRequest}
          photos={photos}
          onChange={(picked) => form.change({ photos: picked })}
        />
      )}
    </BookingForm>
  );
}

export default function IssueScreen() {
  return <WithBooking Form={IssueForm} />;
}
