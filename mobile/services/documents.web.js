import { i18n } from '../localization';
import { toast } from './toast';

let frame;

// In a browser expo-print prints the whole page and ignores its HTML.
export async function printDocument({ title, html }) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { title, srcdoc: html, hidden: true });
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.onload = () => frame.contentWindow.print();
  document.body.append(frame);
}

export async function shareDocument({ title, text }) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return toast.success(i18n.t('pickup.receipt.copied'));
  }
  try {
    await navigator.share({ title, text });
  } catch (error) {
    if (error.name !== 'AbortError') throw error;
  }
}
