import { useState } from 'react';
import { View } from 'react-native';
import BelowFold from '@/components/ui/BelowFold/BelowFold';
import Field from '@/components/ui/Field/Field';
import Icon from '@/components/ui/Icon/Icon';
import ListRow from '@/components/ui/ListRow/ListRow';
import SearchField from '@/components/ui/SearchField/SearchField';
import Sheet from '@/components/ui/Sheet/Sheet';
import { Colors, Sizes } from '@/Theme';
import OptionList, { type OptionListProps } from '../OptionList/OptionList';
import { styles } from './SearchSelect.styles';

interface SearchSelectProps<Item> extends Omit<OptionListProps<Item>, 'query'> {
    label: string;
    searchPlaceholder: string;
    hint?: string;
    error?: string;
}

/** A field whose value is chosen from a searchable list in a sheet. */
export default function SearchSelect<Item>({
    label,
    searchPlaceholder,
    hint,
    error,
    onSelect,
    ...listProps
}: SearchSelectProps<Item>) {
    const [isOpen, setIsOpen] = useState(false);
    const [query, setQuery] = useState('');
    const { id: _id, ...selectedRow } = listProps.selectedOption;

    function handleOpen() {
        setQuery('');
        setIsOpen(true);
    }

    function handleSelect(id: string) {
        setIsOpen(false);
        onSelect(id);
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
                    <SearchField query={query} onChangeQuery={setQuery} placeholder={searchPlaceholder} />
                </View>
                <BelowFold>
                    <OptionList {...listProps} query={query} onSelect={handleSelect} />
                </BelowFold>
            </Sheet>
        </View>
    );
}
