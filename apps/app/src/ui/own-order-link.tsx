import type { ReactElement } from 'react';
import { go } from '../navigation/go';
import { TextButton } from './button';

/** The way on from a shared link's screen, which has no tabs and nothing to go back to. */
export function OwnOrderLink(): ReactElement {
  return <TextButton role="link" label="Start my own order" onPress={() => go('PickupTime')} />;
}
