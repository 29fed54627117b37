import { MINUTE } from '@cafe/domain/duration';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { forgetOldVisits, useGuest } from '../../state/guest';

/** The website may be open on a ward's computer. A phone is one person's, and forgets nothing. */
export function SharedComputerWatcher(): null {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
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
