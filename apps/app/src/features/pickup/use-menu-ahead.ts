import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { drawAhead } from '../../navigation/go';
import { afterPaint } from '../../platform/after-paint';
import { prefetchMenu } from '../../state/menu';

/** Fetches and draws the chosen cafe's menu while the customer is still picking a time. */
export function useMenuAhead(cafeId: string | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!cafeId) return;
      let wanted = true;
      void Promise.all([prefetchMenu(cafeId), afterPaint()]).then(() => {
        if (wanted) drawAhead('Menu', { cafeId });
      });
      return () => {
        wanted = false;
      };
    }, [cafeId]),
  );
}
