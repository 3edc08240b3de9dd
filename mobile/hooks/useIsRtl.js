import { useTranslation } from 'react-i18next';
import { isRightToLeft } from '../localization';

export function useIsRtl() {
  useTranslation();
  return isRightToLeft();
}
