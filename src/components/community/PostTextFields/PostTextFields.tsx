import { type LengthRange, MAX_TAG_COUNT, TEXT_LENGTHS } from '@contract/limits';
import { countCharacters } from '@contract/text';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import TextField from '@/components/ui/TextField/TextField';
import { useErrorMessages } from '@/hooks/community/useErrorMessages';
import type { PostFormControl } from '@/hooks/community/usePostForm';
import { styles } from './PostTextFields.styles';

const COUNTER_THRESHOLD = 0.75;

interface PostTextFieldsProps {
    control: PostFormControl;
    isReadOnly: boolean;
}

/** The counter appears only near the limit. */
function formatLength(text: string, { max }: LengthRange): string | undefined {
    const characterCount = countCharacters(text);
    return characterCount >= max * COUNTER_THRESHOLD ? `${characterCount} / ${max}` : undefined;
}

export default function PostTextFields({ control, isReadOnly }: PostTextFieldsProps) {
    const { t } = useTranslation('community');
    const { formatIssue } = useErrorMessages();
    const { field: title, fieldState: titleState } = useController({ control, name: 'title' });
    const { field: body, fieldState: bodyState } = useController({ control, name: 'body' });
    const { field: tags, fieldState: tagsState } = useController({ control, name: 'tags' });
    const tagLimits = { maxCount: MAX_TAG_COUNT, maxLength: TEXT_LENGTHS.tag.max };

    // No field has `maxLength`, which counts UTF-16 units and would cut pasted text without a message.
    return (
        <>
            <TextField
                ref={title.ref}
                label={t('compose.titleLabel')}
                value={title.value}
                onChangeText={title.onChange}
                readOnly={isReadOnly}
                hint={formatLength(title.value, TEXT_LENGTHS.postTitle)}
                error={titleState.error && formatIssue(titleState.error.type, TEXT_LENGTHS.postTitle)}
            />
            <TextField
                ref={body.ref}
                label={t('compose.bodyLabel')}
                placeholder={t('compose.bodyPlaceholder')}
                multiline
                value={body.value}
                onChangeText={body.onChange}
                readOnly={isReadOnly}
                hint={formatLength(body.value, TEXT_LENGTHS.postBody)}
                error={bodyState.error && formatIssue(bodyState.error.type, TEXT_LENGTHS.postBody)}
                style={styles.body}
            />
            <TextField
                ref={tags.ref}
                label={t('compose.tagsLabel')}
                value={tags.value}
                onChangeText={tags.onChange}
                readOnly={isReadOnly}
                autoCapitalize="none"
                placeholder={t('compose.tagsPlaceholder')}
                hint={t('compose.tagsHint', tagLimits)}
                error={tagsState.error && t('compose.tagsError', tagLimits)}
            />
        </>
    );
}
