import { MAX_YEAR, MIN_YEAR } from '@/engine';
import type { DateTimePicker, PickerOptions } from '@/services/DateTimePicker';
import { Colors, FontFamilies, FontSizes, Radii, Spacing } from '@/Theme';

const DATE_RANGE = { min: `${MIN_YEAR}-01-01`, max: `${MAX_YEAR}-12-31` };

const INPUT_STYLE = {
    padding: Spacing.medium,
    border: 'none',
    borderRadius: Radii.input,
    background: Colors.card,
    color: Colors.text,
    fontFamily: FontFamilies.regular,
    fontSize: FontSizes.title,
};

function HtmlPicker({ mode, value, onChange }: PickerOptions) {
    return (
        <input
            type={mode}
            aria-label={mode}
            defaultValue={value}
            required
            onChange={({ target }) => target.validity.valid && onChange(target.value)}
            style={INPUT_STYLE}
            {...(mode === 'date' && DATE_RANGE)}
        />
    );
}

export const browserDateTimePicker: DateTimePicker = { presentation: 'inline', InlinePicker: HtmlPicker };
