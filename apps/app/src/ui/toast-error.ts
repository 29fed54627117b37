import { describeError } from './states';
import { showToast } from './toast';

/** For an action that has no form to show its failure in. */
export function toastError(error: unknown): void {
  showToast(describeError(error));
}
