import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const TOKEN_KEY = 'frostlane-office-token';

interface Session {
  token: string | null;
  /** Why the last session ended, if not by choice. */
  farewell?: string;
  offline?: boolean;
  /** How many things on screen are left from before a refetch that failed. */
  readsBehind?: number;
  /** A new object for each action, so that the same words show twice. */
  toast?: { text: string };
  /** Unsent replies, by ticket. */
  drafts: Record<string, string>;
}

export const session = createSlice({
  name: 'session',
  initialState: (): Session => ({ token: localStorage.getItem(TOKEN_KEY), drafts: {} }),
  reducers: {
    signedIn: (_, { payload }: PayloadAction<string>) => ({ token: payload, drafts: {} }),
    signedOut: (_, { payload }: PayloadAction<string | undefined>) => ({
      token: null,
      farewell: payload,
      drafts: {},
    }),
    connectionChanged(state, { payload }: PayloadAction<{ offline: boolean }>) {
      state.offline = payload.offline;
    },
    readsBehindChanged(state, { payload }: PayloadAction<1 | -1>) {
      state.readsBehind = Math.max(0, (state.readsBehind ?? 0) + payload);
    },
    toastChanged(state, { payload }: PayloadAction<Session['toast']>) {
      state.toast = payload;
    },
    drafted(state, { payload }: PayloadAction<{ ticketId: string; text: string }>) {
      state.drafts[payload.ticketId] = payload.text;
    },
  },
});

export const { signedIn, signedOut, connectionChanged, readsBehindChanged, toastChanged, drafted } =
  session.actions;

export const SESSION_ENDED = 'Your session has ended. Sign in again to continue.';
