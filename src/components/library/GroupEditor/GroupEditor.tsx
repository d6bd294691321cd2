import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import RadioList from '@/components/ui/RadioList/RadioList';
import RoundButton from '@/components/ui/RoundButton/RoundButton';
import SheetBody from '@/components/ui/SheetBody/SheetBody';
import TextField from '@/components/ui/TextField/TextField';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { listGroups } from '@/services/library/chartIndex';
import { setChartLabels } from '@/store/chartsSlice';
import { type ChartProfile, GROUP_LENGTH, groupSchema } from '@/types/chartProfile';

const NO_GROUP = '';

interface GroupEditorProps {
    profile: ChartProfile;
    onSaved: () => void;
}

export default function GroupEditor({ profile, onSaved }: GroupEditorProps) {
    const { t } = useTranslation('library');
    const dispatch = useAppDispatch();
    const groups = listGroups(useAppSelector((state) => state.charts.buckets));
    const [newGroup, setNewGroup] = useState('');
    const [error, setError] = useState<string>();

    function handleSelect(group: string) {
        dispatch(setChartLabels(profile.id, { group: group === NO_GROUP ? undefined : group })).then(onSaved, () =>
            setError(t('changeFailed')),
        );
    }

    function handleChangeText(text: string) {
        setNewGroup(text);
        setError(undefined);
    }

    function handleCreate() {
        const result = groupSchema.safeParse(newGroup);
        if (result.success) {
            handleSelect(groups.find((group) => group.toLowerCase() === result.data.toLowerCase()) ?? result.data);
        } else {
            setError(t('group.invalidName', GROUP_LENGTH));
        }
    }

    return (
        <SheetBody>
            <TextField
                label={t('group.new')}
                placeholder={t('group.placeholder')}
                value={newGroup}
                error={error}
                onChangeText={handleChangeText}
                onSubmitEditing={handleCreate}
                returnKeyType="done"
                accessory={<RoundButton icon="checkmark" label={t('group.create')} onPress={handleCreate} />}
            />
            {groups.length > 0 && (
                <RadioList
                    label={t('group.existing')}
                    options={[
                        { value: NO_GROUP, label: t('group.none') },
                        ...groups.map((group) => ({ value: group, label: group })),
                    ]}
                    value={profile.group ?? NO_GROUP}
                    onChange={handleSelect}
                />
            )}
        </SheetBody>
    );
}
