import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, Keyboard } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Icon from '@/components/ui/Icon/Icon';
import ListRow from '@/components/ui/ListRow/ListRow';
import { Colors, Sizes } from '@/Theme';
import type { IconName } from '@/types/icon';
import { styles } from './OptionList.styles';

export interface SelectOption {
    id: string;
    title: string;
    description?: string;
    /** Drawn at the right. */
    value?: string;
    icon?: IconName;
}

export interface OptionListProps<Item> {
    query: string;
    searchItems: (query: string) => Item[];
    /** Called only for the items whose rows are rendered. */
    toOption: (item: Item) => SelectOption;
    selectedOption: SelectOption;
    /** Listed above the results of every query. */
    pinnedOption?: SelectOption;
    emptyMessage: string;
    onSelect: (id: string) => void;
}

export default function OptionList<Item>({
    query,
    searchItems,
    toOption,
    selectedOption,
    pinnedOption,
    emptyMessage,
    onSelect,
}: OptionListProps<Item>) {
    const listRef = useRef<FlatList<Item>>(null);

    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [query]);

    function renderOption({ id, ...row }: SelectOption): ReactElement {
        const isSelected = id === selectedOption.id;
        return (
            <ListRow
                {...row}
                accessory={isSelected && <Icon name="checkmark" size={Sizes.smallIcon} color={Colors.accent} />}
                onPress={() => onSelect(id)}
                style={styles.option}
            />
        );
    }

    return (
        <FlatList
            ref={listRef}
            data={searchItems(query)}
            // Index keys reuse the mounted rows for each new set of results.
            keyExtractor={(_item, index) => String(index)}
            renderItem={({ item }) => renderOption(toOption(item))}
            ListHeaderComponent={pinnedOption && renderOption(pinnedOption)}
            ListEmptyComponent={
                <AppText role="status" variant="reading" tone="secondary" style={styles.empty}>
                    {emptyMessage}
                </AppText>
            }
            initialNumToRender={14}
            windowSize={3}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
        />
    );
}
