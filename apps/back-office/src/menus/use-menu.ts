import type { AdminMenu } from '@cafe/contract/admin/menus';
import { notifications, notificationsStore } from '@mantine/notifications';
import { type UseMutationResult, type UseQueryResult, useMutation } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { api, useApi } from '../api/api';
import { describeError } from '../api/errors';
import { queryClient } from '../api/query-client';
import { showDone } from '../ui/states';

const MENU = 'GET /api/admin/cafes/:cafeId/menu';

export function useCafeId(): string {
  return useParams().cafeId ?? '';
}

export function useMenu(): UseQueryResult<AdminMenu> {
  return useApi(MENU, { params: { cafeId: useCafeId() } });
}

/** A change made outside a form. It stays pending until the page shows its result. */
export function useQuickChange<Input>(
  change: (input: Input) => Promise<string>,
): UseMutationResult<string, Error, Input> {
  return useMutation({
    mutationFn: change,
    onSuccess(doneMessage: string): void {
      // A pile of these would cover the very prices that are being typed. Failures stay.
      notifications.updateState(notificationsStore, (shown) =>
        shown.filter(({ color }) => color === 'red'),
      );
      showDone(doneMessage);
    },
    onError: showFailure,
    onSettled: () =>
      queryClient.refetchQueries({ queryKey: [MENU], type: 'active' }, { cancelRefetch: false }),
  });
}

export function showFailure(error: Error): void {
  notifications.show({
    color: 'red',
    message: describeError(error),
    autoClose: 10_000,
    closeButtonProps: { 'aria-label': 'Close' },
  });
}

export interface Part {
  id: string;
  name: string;
  version: number;
  archived: boolean;
}

/** Archives a part of the menu, or restores an archived one. */
export function useArchiving(): UseMutationResult<string, Error, Part> {
  const cafeId = useCafeId();
  return useQuickChange(async ({ id, name, version, archived }: Part) => {
    await api('PUT /api/admin/cafes/:cafeId/menu/archive/:id', {
      params: { cafeId, id },
      body: { version, archived: !archived },
    });
    return archived ? `${name} restored` : `${name} moved to Archived`;
  });
}
