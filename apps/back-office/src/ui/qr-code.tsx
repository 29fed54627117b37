import type { ReactNode } from 'react';
import { renderSVG } from 'uqr';

/** Scanners need this many blank modules around a code. */
const QUIET_ZONE = 4;

export function QrCode({
  text,
  label,
  width,
}: {
  text: string;
  label: string;
  width: string;
}): ReactNode {
  const svg = renderSVG(text, { ecc: 'M', border: QUIET_ZONE });
  return (
    <img
      src={`data:image/svg+xml,${encodeURIComponent(svg)}`}
      alt={label}
      style={{ width, aspectRatio: 1 }}
    />
  );
}
