import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '@/components/ui/ListRow/ListRow';
import Sheet from '@/components/ui/Sheet/Sheet';
import SheetBody from '@/components/ui/SheetBody/SheetBody';
import type { ChartAction } from '@/hooks/useChartActions';
import { useChartNotes } from '@/hooks/useChartNotes';
import type { ChartProfile } from '@/types/chartProfile';
import GroupEditor from '../GroupEditor/GroupEditor';

interface ChartMenuProps {
    profile: ChartProfile;
    /** Called with the chosen action after the sheet has closed. */
    onHidden: (action: ChartAction | null) => void;
}

export default function ChartMenu({ profile, onHidden }: ChartMenuProps) {
    const { t } = useTranslation(['library', 'common']);
    const noteCount = useChartNotes(profile.id).length;
    const [isOpen, setIsOpen] = useState(true);
    const [isEditingGroup, setIsEditingGroup] = useState(false);
    const [chosenAction, setChosenAction] = useState<ChartAction | null>(null);

    function handleChoose(action: ChartAction) {
        setChosenAction(action);
        setIsOpen(false);
    }

    return (
        <Sheet
            isOpen={isOpen}
            title={isEditingGroup ? t('group.title') : profile.name}
            subtitle={isEditingGroup ? profile.name : undefined}
            // At full height, the group's text field stays above the keyboard.
            isFullHeight={isEditingGroup}
            onBack={isEditingGroup ? () => setIsEditingGroup(false) : undefined}
            onClose={() => setIsOpen(false)}
            onHidden={() => onHidden(chosenAction)}
        >
            {isEditingGroup ? (
                <GroupEditor profile={profile} onSaved={() => setIsOpen(false)} />
            ) : (
                <SheetBody>
                    <ListRow icon="create-outline" title={t('common:edit')} onPress={() => handleChoose('edit')} />
                    <ListRow
                        icon="document-text-outline"
                        title={t('menu.notes')}
                        value={noteCount > 0 ? String(noteCount) : undefined}
                        onPress={() => handleChoose('notes')}
                    />
                    <ListRow
                        icon="git-compare-outline"
                        title={t('menu.compare')}
                        onPress={() => handleChoose('compare')}
                    />
                    <ListRow
                        icon="folder-outline"
                        title={t('group.title')}
                        value={profile.group}
                        onPress={() => setIsEditingGroup(true)}
                    />
                    <ListRow
                        icon={profile.favourite ? 'star' : 'star-outline'}
                        title={t(profile.favourite ? 'menu.removeFavourite' : 'menu.addFavourite')}
                        accessory={null}
                        onPress={() => handleChoose('toggleFavourite')}
                    />
                    <ListRow
                        icon="trash-outline"
                        title={t('common:delete')}
                        isDestructive
                        accessory={null}
                        onPress={() => handleChoose('delete')}
                    />
                </SheetBody>
            )}
        </Sheet>
    );
}
