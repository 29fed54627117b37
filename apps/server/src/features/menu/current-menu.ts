import { Refused } from '@cafe/contract/refusals';
import type { MenuIndex } from '@cafe/domain/menu';
import type { Services } from '../../platform/services';
import { cachedMenu } from './menu-cache';

/** For a caller that has not already read the cafe's menu version. */
export async function currentMenu(services: Services, cafeId: string): Promise<MenuIndex> {
  const cafe = await services.db
    .selectFrom('cafes')
    .select('menuVersion')
    .where('id', '=', cafeId)
    .executeTakeFirst();
  if (!cafe) throw new Refused('not_found', { message: 'We could not find that cafe.' });
  return (await cachedMenu(services, cafeId, cafe.menuVersion)).index;
}
