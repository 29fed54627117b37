import { MINUTE } from '@cafe/domain/duration';
import { useEffect } from 'react';
import { forgetOldVisits, useGuest } from '../../state/guest';
import { forgetOldVisitor } from '../../state/run-visitor';

export function SharedComputerWatcher(): null {
  useEffect(() => {
    const forget = (): void => {
      forgetOldVisits();
      forgetOldVisitor();
    };
    forget();
    const timer = setInterval(forget, MINUTE);
    const stopListening = useGuest.subscribe(forgetOldVisits);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, []);
  return null;
}
