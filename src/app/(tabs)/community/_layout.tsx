export { default } from '@/components/community/CommunityStack/CommunityStack';

// Keeps the feed under a screen that a link opens.
export const unstable_settings = { anchor: 'index' };
