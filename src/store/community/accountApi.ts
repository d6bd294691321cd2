import { type BlockList, blockListSchema } from '@contract/blocks';
import { type Member, memberSchema, type NicknameRequest } from '@contract/members';
import {
    type Passkey,
    type PasskeyAttestation,
    type PasskeyCreationOptions,
    passkeyCreationOptionsSchema,
    type PasskeyList,
    passkeyListSchema,
    passkeySchema,
} from '@contract/passkeys';
import { backendApi } from '../backendApi';
import { createActionRequest, dispatchOnSuccess } from './endpointOptions';
import { updateMember } from './sessionSlice';

const updateSessionMember = dispatchOnSuccess((member: Member) => (dispatch) => dispatch(updateMember(member)));

export const {
    useGetMemberQuery,
    useSetNicknameMutation,
    useDeleteAccountMutation,
    useListPasskeysQuery,
    useStartAddingPasskeyMutation,
    useAddPasskeyMutation,
    useRemovePasskeyMutation,
    useListBlocksQuery,
    useSetBlockedMutation,
} = backendApi.injectEndpoints({
    endpoints: (build) => ({
        getMember: build.query<Member, void>({
            query: () => ({ path: '/me', responseSchema: memberSchema }),
            providesTags: ['Member'],
            onQueryStarted: updateSessionMember,
        }),
        setNickname: build.mutation<Member, NicknameRequest>({
            query: (body) => ({ method: 'PUT', path: '/me/nickname', body, responseSchema: memberSchema }),
            invalidatesTags: ['Member', 'Feed', 'Thread'],
            onQueryStarted: updateSessionMember,
        }),
        deleteAccount: build.mutation<null, void>({
            query: () => createActionRequest('DELETE', '/me'),
        }),
        listPasskeys: build.query<PasskeyList, void>({
            query: () => ({ path: '/me/passkeys', responseSchema: passkeyListSchema }),
            providesTags: ['Passkeys'],
        }),
        startAddingPasskey: build.mutation<PasskeyCreationOptions, void>({
            query: () => ({
                method: 'POST',
                path: '/me/passkeys/options',
                responseSchema: passkeyCreationOptionsSchema,
            }),
        }),
        addPasskey: build.mutation<Passkey, PasskeyAttestation>({
            query: (credential) => ({
                method: 'POST',
                path: '/me/passkeys',
                body: { credential },
                responseSchema: passkeySchema,
            }),
            invalidatesTags: ['Passkeys'],
        }),
        removePasskey: build.mutation<null, string>({
            query: (passkeyId) => createActionRequest('DELETE', `/me/passkeys/${passkeyId}`),
            invalidatesTags: ['Passkeys'],
        }),
        listBlocks: build.query<BlockList, void>({
            query: () => ({ path: '/me/blocks', responseSchema: blockListSchema }),
            providesTags: ['Blocks'],
        }),
        setBlocked: build.mutation<null, { memberId: string; isBlocked: boolean }>({
            query: ({ memberId, isBlocked }) =>
                createActionRequest(isBlocked ? 'PUT' : 'DELETE', `/me/blocks/${memberId}`),
            invalidatesTags: ['Blocks', 'Feed', 'Thread'],
        }),
    }),
});
