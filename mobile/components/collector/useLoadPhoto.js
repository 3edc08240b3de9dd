import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { changeEntry } from '../../services/outbox';
import { shrink } from '../../services/photoPicking';
import { toast } from '../../services/toast';
import { usePhotoChoice } from '../ui/PhotoPicker';

// A whole round's photos must fit the phone's storage for small values.
const LONGEST_SIDE = 900;
const AS_TEXT = { base64: true, compress: 0.6 };

// `take(then)` keeps a photo with the job on the phone, with or without a signal. Draw `sheet` anywhere.
export function useLoadPhoto(job) {
  const { t } = useTranslation();
  const next = useRef(null);

  async function keep(asset) {
    const [{ value: shrunk }] = await Promise.allSettled([shrink(asset, LONGEST_SIDE, AS_TEXT)]);
    if (!shrunk) return toast.error(t('common.photo.unreadable'));
    await changeEntry(job, () => ({ photo: shrunk.base64 }));
    next.current?.();
  }

  const { start, sheet } = usePhotoChoice(keep, 'load');
  return {
    sheet,
    take(then) {
      next.current = then;
      start();
    },
  };
}
