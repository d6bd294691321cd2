import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Colors } from '@/Theme';
import AppText from '../AppText/AppText';
import HeaderSearch from '../HeaderSearch/HeaderSearch';
import RoundButton from '../RoundButton/RoundButton';
import type { SearchFieldProps } from '../SearchField/SearchField';
import { styles } from './TopBar.styles';

interface TopBarProps {
    title: string;
    subtitle?: string;
    onBack?: () => void;
    /** Adds a search button that slides this field in over the title. */
    search?: SearchFieldProps;
    /** `RoundButton`s at the right. */
    children?: ReactNode;
}

export default function TopBar({ title, subtitle, onBack, search, children }: TopBarProps) {
    const { t } = useTranslation();
    const [isSearchOpen, setIsSearchOpen] = useState(false);

    function handleToggleSearch() {
        search?.onChangeQuery('');
        setIsSearchOpen(!isSearchOpen);
    }

    return (
        <View style={[styles.bar, onBack && styles.barWithBack]}>
            {onBack && <RoundButton icon="chevron-back" label={t('back')} color={Colors.text} onPress={onBack} />}
            {search && isSearchOpen ? (
                <HeaderSearch {...search} onClose={handleToggleSearch} />
            ) : (
                <View style={styles.center}>
                    <AppText role="heading" variant="title" numberOfLines={1} isDense>
                        {title}
                    </AppText>
                    {subtitle !== undefined && (
                        <AppText tone="secondary" numberOfLines={2} isDense>
                            {subtitle}
                        </AppText>
                    )}
                </View>
            )}
            {search && (
                <RoundButton
                    icon={isSearchOpen ? 'close' : 'search'}
                    label={isSearchOpen ? t('closeSearch') : t('search')}
                    onPress={handleToggleSearch}
                />
            )}
            {children}
        </View>
    );
}
