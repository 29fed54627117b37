import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Kept for this tab only, since hospital computers are shared. */
export const useSession = create<{ token: string | null }>()(
  persist((): { token: string | null } => ({ token: null }), {
    name: 'back-office-session',
    storage: createJSONStorage(() => sessionStorage),
  }),
);
