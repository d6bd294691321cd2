import { useRef } from 'react';
import Banner from '@/components/ui/Banner/Banner';
import ListRow from '@/components/ui/ListRow/ListRow';
import Sheet from '@/components/ui/Sheet/Sheet';
import SheetBody from '@/components/ui/SheetBody/SheetBody';
import type { IconName } from '@/types/icon';

export interface MenuItem {
    title: string;
    icon: IconName;
    isDestructive?: boolean;
    disabled?: boolean;
    /** Called once the sheet has closed, because iOS presents one modal at a time. */
    onSelect: () => void;
}

interface MenuSheetProps {
    isOpen: boolean;
    title: string;
    items: MenuItem[];
    /** Says why some items are disabled. */
    notice?: string;
    onClose: () => void;
}

export default function MenuSheet({ isOpen, title, items, notice, onClose }: MenuSheetProps) {
    const pendingAction = useRef<(() => void) | null>(null);

    function handlePress(action: () => void) {
        pendingAction.current = action;
        onClose();
    }

    function handleHidden() {
        pendingAction.current?.();
        pendingAction.current = null;
    }

    return (
        <Sheet isOpen={isOpen} title={title} onClose={onClose} onHidden={handleHidden}>
            <SheetBody>
                {notice !== undefined && <Banner icon="ban-outline" message={notice} />}
                {items.map(({ onSelect, ...rowProps }) => (
                    <ListRow
                        key={rowProps.title}
                        {...rowProps}
                        accessory={null}
                        onPress={() => handlePress(onSelect)}
                    />
                ))}
            </SheetBody>
        </Sheet>
    );
}
