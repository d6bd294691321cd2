import { useTranslation } from 'react-i18next';
import RadioList from '@/components/ui/RadioList/RadioList';
import { RAT_HOUR_RULES, type RatHourRule } from '@/engine';

interface RatHourRuleFieldProps {
    value: RatHourRule;
    onChange: (value: RatHourRule) => void;
}

/** Names each rule by its effect, because schools use "early" and "late" in opposite senses. */
export default function RatHourRuleField({ value, onChange }: RatHourRuleFieldProps) {
    const { t } = useTranslation('settings');
    const options = RAT_HOUR_RULES.map((rule) => ({
        value: rule,
        label: t(`ratHourRule.${rule}.label`),
        description: t(`ratHourRule.${rule}.description`),
    }));

    return <RadioList label={t('ratHourRule.label')} options={options} value={value} onChange={onChange} />;
}
