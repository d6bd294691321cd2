import { useTranslation } from 'react-i18next';
import TermChip from '@/components/terms/TermChip/TermChip';
import AppText from '@/components/ui/AppText/AppText';
import Card from '@/components/ui/Card/Card';
import ChipGroup from '@/components/ui/ChipGroup/ChipGroup';
import { type Gender, GENDERS, getFamilyMembers, type TenGod } from '@/engine';
import { styles } from './FamilyCard.styles';

interface FamilyCardProps {
    tenGod: TenGod;
    /** Both genders are shown when omitted. */
    gender?: Gender;
}

export default function FamilyCard({ tenGod, gender }: FamilyCardProps) {
    const { t } = useTranslation('concept');
    const rows = (gender ? [gender] : GENDERS).map((rowGender) => ({
        rowGender,
        ...getFamilyMembers(tenGod, rowGender),
    }));

    return (
        <Card title={t('family.title')}>
            {rows.map(({ rowGender, sixRelations, extended }) => (
                <ChipGroup key={rowGender}>
                    <AppText tone="secondary" style={styles.gender}>
                        {t(`family.${rowGender}`)}
                    </AppText>
                    {sixRelations.map((member) => (
                        <TermChip key={member} concept={{ key: `kinship.${member}` }} />
                    ))}
                    {extended.length > 0 && (
                        <AppText>{extended.map((member) => t(`family.extended.${member}`)).join(', ')}</AppText>
                    )}
                </ChipGroup>
            ))}
            {rows.some(({ extended }) => extended.length > 0) && (
                <AppText variant="caption" tone="secondary">
                    {t('family.extendedNote')}
                </AppText>
            )}
        </Card>
    );
}
