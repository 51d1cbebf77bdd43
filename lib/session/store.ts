import { create } from "zustand";

export interface Account {
  serverUrl: string;
  userId: string;
  email: string;
}

interface Session {
  isRestored: boolean;
  /** Outlives a token that the server refused, so that signing in again finds the open draft. */
  account: Account | null;
  token: string | null;
}

export const useSession = create<Session>(() => ({ isRestored: false, account: null, token: null }));

/** What a cache is stamped with. */
export const ownerOf = ({ serverUrl, userId }: Account): string => `${userId} at ${serverUrl}`;
