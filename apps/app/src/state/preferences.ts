import type { Allergen } from '@cafe/domain/allergens';
import { createDeviceStore } from './device-store';

/** Kept on the device alone, and never sent to the server. */
const usePreferences = createDeviceStore<{ avoided: Allergen[] }>('person', 'preferences', {
  avoided: [],
});

export function useAvoidedAllergens(): Allergen[] {
  return usePreferences(({ avoided }) => avoided);
}

export function setAvoidedAllergens(avoided: Allergen[]): void {
  usePreferences.setState({ avoided });
}
