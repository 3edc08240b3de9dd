import { router } from 'expo-router';
import { i18n } from '../localization';
import { toast } from './toast';

export const showInApp = ({ text, path }) =>
  toast.info(text, path ? { label: i18n.t('inbox.open'), onPress: () => router.navigate(path) } : undefined);
