import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

interface AnnouncementProps {
    message: string;
    /** An alert is announced on mount as well as on each change. */
    isAlert: boolean;
}

/** Has the screen reader speak `message` when it changes. Renders nothing. */
export default function Announcement({ message, isAlert }: AnnouncementProps) {
    const previousMessage = useRef(isAlert ? null : message);

    useEffect(() => {
        if (message !== previousMessage.current) {
            previousMessage.current = message;
            AccessibilityInfo.announceForAccessibility(message);
        }
    }, [message]);

    return null;
}
