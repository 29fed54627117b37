import { printAsync } from 'expo-print';

/** Opens the system's print dialog on a whole HTML document. */
export async function printHtml(html: string): Promise<void> {
  await printAsync({ html });
}
