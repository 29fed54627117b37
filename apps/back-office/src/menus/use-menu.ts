import type { AdminMenu } from '@cafe/contract/admin/menus';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useParams } from 'react-router';
import { api, useApi } from '../api/api';
import { useAction } from '../ui/use-action';

export function useCafeId(): string {
  return useParams().cafeId ?? '';
}

export function useMenu(): UseQueryResult<AdminMenu> {
  return useApi('GET /api/admin/cafes/:cafeId/menu', { params: { cafeId: useCafeId() } });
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
  return useAction(async ({ id, name, version, archived }: Part) => {
    await api('PUT /api/admin/cafes/:cafeId/menu/archive/:id', {
      params: { cafeId, id },
      body: { version, archived: !archived },
    });
    return archived ? `${name} restored` : `${name} moved to Archived`;
  });
}
