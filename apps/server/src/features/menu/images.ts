import type { NewRow } from '../../platform/database/schema';
import { digest } from '../../platform/signer';
import type { Tx } from '../../platform/transaction';

const IMAGES_PATH = '/api/images/';
const SIZES = { small: { width: 192, height: 192 }, large: { width: 960, height: 540 } };

/** Makes both sizes of a picture, without its metadata. Named by content, so it can be cached for ever. */
export async function resizeImage(original: Uint8Array): Promise<NewRow<'images'>> {
  // Loaded on first use: it is large, and most servers go days without a new picture.
  const { default: sharp } = await import('sharp');
  const resize = (size: keyof typeof SIZES): Promise<Buffer> =>
    sharp(original, { autoOrient: true, failOn: 'error' })
      .resize(SIZES[size])
      .webp({ quality: 80, effort: 2 })
      .toBuffer();
  const small = await resize('small');
  const large = await resize('large');
  return { id: `img_${digest(large).slice(0, 22)}`, small, large };
}

export async function storeImage(tx: Tx, image: NewRow<'images'>): Promise<void> {
  await tx.db
    .insertInto('images')
    .values(image)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function imageUrlOf(imageId: string): string {
  return IMAGES_PATH + imageId;
}

export function imageIdOf(imageUrl: string): string {
  return imageUrl.slice(IMAGES_PATH.length);
}
