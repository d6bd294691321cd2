import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useGetMemberQuery } from '@/store/community/accountApi';
import { acknowledgeExpiry } from '@/store/community/sessionSlice';
import { useAppDispatch, useAppSelector } from '../useAppStore';
import { REFETCH_OPTIONS } from './useRefetch';
import { useMember } from './useSession';

/**
 * Keeps the member's nickname, role and ban up to date, and opens Sign In once after a 401.
 * It navigates only while its caller is focused, so a background request never interrupts another part of the app.
 */
export function useSessionSync(): void {
    const dispatch = useAppDispatch();
    const router = useRouter();
    const isGuest = useMember() === null;
    const isSignInDue = useAppSelector((state) => state.session.isSignInDue);
    useGetMemberQuery(undefined, { ...REFETCH_OPTIONS, skip: isGuest });

    useFocusEffect(
        useCallback(() => {
            if (isSignInDue) {
                dispatch(acknowledgeExpiry());
                router.push('/sign-in?reason=expired');
            }
        }, [dispatch, isSignInDue, router]),
    );
}
