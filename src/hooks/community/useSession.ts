import type { Member } from '@contract/members';
import { useAppSelector } from '../useAppStore';

export function useIsSessionLoaded(): boolean {
    return useAppSelector((state) => state.session.isLoaded);
}

/** `null` for a guest. */
export function useMember(): Member | null {
    return useAppSelector((state) => state.session.current?.member ?? null);
}

/** The member once sign-in is complete, which includes choosing a nickname; otherwise `null`. */
export function useNamedMember(): Member | null {
    const member = useMember();
    return member?.nickname ? member : null;
}

export function useIsModerator(): boolean {
    const member = useMember();
    return member?.role === 'moderator' && !member.banned;
}
