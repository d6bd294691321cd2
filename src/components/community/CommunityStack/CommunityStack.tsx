import { Stack } from 'expo-router';
import LoadingState from '@/components/ui/LoadingState/LoadingState';
import { useRefetchTriggers } from '@/hooks/community/useRefetch';
import { useIsSessionLoaded } from '@/hooks/community/useSession';
import { useSessionSync } from '@/hooks/community/useSessionSync';

export default function CommunityStack() {
    useRefetchTriggers();
    useSessionSync();

    // A request sent before the token is read would be answered as a guest's.
    return useIsSessionLoaded() ? <Stack screenOptions={{ headerShown: false }} /> : <LoadingState />;
}
