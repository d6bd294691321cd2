import { type ReactElement, useRef, useState } from 'react';
import { FlatList, Keyboard, View } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import Field from '@/components/ui/Field/Field';
import Icon from '@/components/ui/Icon/Icon';
import ListRow from '@/components/ui/ListRow/ListRow';
import SearchField from '@/components/ui/SearchField/SearchField';
import Sheet from '@/components/ui/Sheet/Sheet';
import { Colors, Sizes } from '@/Theme';
import type { IconName } from '@/types/icon';
import { styles } from './SearchSelect.styles';

export interface SelectOption {
    id: string;
    title: string;
    description?: string;
    /** Drawn at the right. */
    value?: string;
    icon?: IconName;
}

interface SearchSelectProps {
    label: string;
    selectedOption: SelectOption;
    /** Listed above the results of every query. */
    pinnedOption?: SelectOption;
    searchOptions: (query: string) => SelectOption[];
    searchPlaceholder: string;
    emptyMessage: string;
    hint?: string;
    error?: string;
    onSelect: (id: string) => void;
}

/** A field whose value is chosen from a searchable list in a sheet. */
export default function SearchSelect({
    label,
    selectedOption,
    pinnedOption,
    searchOptions,
    searchPlaceholder,
    emptyMessage,
    hint,
    error,
    onSelect,
}: SearchSelectProps) {
    const listRef = useRef<FlatList<SelectOption>>(null);
    const [isOpen, setIsOpen] = useState(false);
    const [search, setSearch] = useState({ query: '', options: [] as SelectOption[] });
    const { id: selectedId, ...selectedRow } = selectedOption;

    function handleChangeQuery(query: string) {
        setSearch({ query, options: searchOptions(query) });
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }

    function handleOpen() {
        Keyboard.dismiss();
        handleChangeQuery('');
        setIsOpen(true);
    }

    function renderOption({ id, ...row }: SelectOption): ReactElement {
        return (
            <ListRow
                {...row}
                accessory={id === selectedId && <Icon name="checkmark" size={Sizes.smallIcon} color={Colors.accent} />}
                onPress={() => {
                    setIsOpen(false);
                    onSelect(id);
                }}
                style={styles.option}
            />
        );
    }

    return (
        <View>
            <Field label={label} hint={hint} error={error}>
                <ListRow
                    {...selectedRow}
                    aria-label={`${label}: ${selectedRow.title}`}
                    accessory={<Icon name="chevron-down" size={Sizes.smallIcon} color={Colors.accent} />}
                    onPress={handleOpen}
                    style={[styles.control, error !== undefined && styles.invalid]}
                />
            </Field>
            <Sheet isOpen={isOpen} title={label} onClose={() => setIsOpen(false)} isFullHeight>
                <View style={styles.search}>
                    <SearchField
                        query={search.query}
                        onChangeQuery={handleChangeQuery}
                        placeholder={searchPlaceholder}
                    />
                </View>
                <FlatList
                    ref={listRef}
                    data={search.options}
                    // Index keys reuse the mounted rows for each new set of results.
                    keyExtractor={(_option, index) => String(index)}
                    renderItem={({ item }) => renderOption(item)}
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
            </Sheet>
        </View>
    );
}
