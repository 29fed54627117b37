import { printAsync } from 'expo-print';
import { useEffect, useEffectEvent } from 'react';

export interface PrintablePageProps {
  title: string;
  html: string;
  onClose: () => void;
}

/** Open while it is rendered. A phone's print sheet shows the page, and can save or share it. */
export function PrintablePage({ html, onClose }: PrintablePageProps): null {
  const close = useEffectEvent(onClose);
  // iOS rejects when the sheet is closed without printing.
  useEffect(() => void printAsync({ html }).then(close, close), [html]);
  return null;
}
