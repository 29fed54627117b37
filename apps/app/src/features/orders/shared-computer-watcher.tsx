import { MINUTE } from '@cafe/domain/duration';
import { useEffect } from 'react';
import { forgetOldVisits, useGuest } from '../../state/guest';

export function SharedComputerWatcher(): null {
  useEffect(() => {
    forgetOldVisits();
    const timer = setInterval(forgetOldVisits, MINUTE);
    const stopListening = useGuest.subscribe(forgetOldVisits);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, []);
  return null;
}
