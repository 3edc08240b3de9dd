import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// A document is `{ title, html, text }`.

export async function printDocument({ html }) {
  try {
    await printAsync({ html });
  } catch (error) {
    // iOS rejects when its dialog is merely closed.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export async function shareDocument({ title, html }) {
  const { uri } = await printToFileAsync({ html });
  await shareAsync(uri, { dialogTitle: title, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
