import { Refused } from '@cafe/contract/refusals';
import { MEGABYTE } from '@cafe/domain/menu-limits';

export const UPLOAD_TIMEOUT_MS = 120_000;

/** A copy in memory, so that what was previewed is what is sent, even if the file is saved again. */
export async function readUpload(file: File, maxBytes: number): Promise<Blob> {
  if (file.size > maxBytes) {
    throw new Refused('too_large', {
      message: `That file is over ${maxBytes / MEGABYTE} MB. Choose a smaller one.`,
    });
  }
  const bytes = await file.arrayBuffer().catch(() => {
    throw new Refused('invalid_request', {
      message: 'That file could not be opened. Choose it again.',
    });
  });
  return new Blob([bytes]);
}
