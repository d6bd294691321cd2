import type { Session } from '@contract/auth';
import type { Member } from '@contract/members';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
    isLoaded: boolean;
    /** `null` for a guest. */
    current: Session | null;
    /** The server refused the token, and the member has not yet been taken to Sign In. */
    isSignInDue: boolean;
}

const initialState: SessionState = { isLoaded: false, current: null, isSignInDue: false };

export const sessionSlice = createSlice({
    name: 'session',
    initialState,
    reducers: {
        restoreSession(state, action: PayloadAction<Session | null>) {
            state.isLoaded = true;
            state.current = action.payload;
        },
        startSession(state, action: PayloadAction<Session>) {
            state.current = action.payload;
            state.isSignInDue = false;
        },
        updateMember(state, action: PayloadAction<Member>) {
            if (state.current?.member.id === action.payload.id) {
                state.current.member = action.payload;
            }
        },
        endSession(state) {
            state.current = null;
        },
        /** The payload is the token that received a 401. A token of an earlier session changes nothing. */
        expireToken(state, action: PayloadAction<string>) {
            if (state.current?.token === action.payload) {
                state.current = null;
                state.isSignInDue = true;
            }
        },
        acknowledgeExpiry(state) {
            state.isSignInDue = false;
        },
    },
});

export const { restoreSession, startSession, updateMember, endSession, expireToken, acknowledgeExpiry } =
    sessionSlice.actions;
