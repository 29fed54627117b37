import type { ReactElement } from 'react';
import { MenuScreen } from '../features/menu/menu-screen';
import { useUser } from '../state/session';
import { MENU_BANNERS } from './menu-banners';
import type { ScreenProps } from './routes';

export function MenuRoute({ params: { cafeId } }: ScreenProps<'Menu'>): ReactElement {
  const member = useUser() !== null;
  const banners = Object.entries(MENU_BANNERS).map(([name, Banner]) => (
    <Banner key={name} cafeId={cafeId} />
  ));
  return <MenuScreen cafeId={cafeId} banners={member && banners} />;
}
