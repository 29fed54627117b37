import type { ReactElement } from 'react';
import { ItemScreen } from '../features/menu/item-screen';
import { RunItemScreen } from '../features/menu/run-item-screen';
import type { ScreenProps } from './routes';

export function ItemRoute({ params }: ScreenProps<'Item'> | ScreenProps<'RunItem'>): ReactElement {
  return 'runId' in params ? <RunItemScreen params={params} /> : <ItemScreen params={params} />;
}
