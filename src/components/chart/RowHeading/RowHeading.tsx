import { useTranslation } from 'react-i18next';
import type { StyleProp, TextStyle } from 'react-native';
import AppText from '@/components/ui/AppText/AppText';
import { useDenseFontScale } from '@/hooks/useDenseFontScale';
import { useLanguage } from '@/hooks/useLanguage';
import type { ColumnLabel } from '@/types/chartColumn';

const WIDTHS = { en: 48, ko: 30 };

interface RowHeadingProps {
    label: ColumnLabel;
    style?: StyleProp<TextStyle>;
}

/** A pillar's name at the start of a row, at a fixed width so that the rows align. */
export default function RowHeading({ label, style }: RowHeadingProps) {
    const { t } = useTranslation('chart');
    const minWidth = WIDTHS[useLanguage()] * useDenseFontScale();

    return (
        <AppText variant="caption" tone="secondary" isDense style={[{ minWidth }, style]}>
            {t(`column.${label}`)}
        </AppText>
    );
}
