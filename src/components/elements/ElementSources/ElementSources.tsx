import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import TermButton from '@/components/terms/TermButton/TermButton';
import TermHeading from '@/components/terms/TermHeading/TermHeading';
import TermTile from '@/components/terms/TermTile/TermTile';
import AppText from '@/components/ui/AppText/AppText';
import { formatCharacter } from '@/content/characters';
import type { ElementShare, ElementSource } from '@/engine';
import { useSetting } from '@/hooks/useSettings';
import type { GlossaryKey } from '@/types/glossary';
import { formatWeight } from '../shareFormat';
import { styles } from './ElementSources.styles';

const ROLE_TERM_KEYS: Record<ElementSource['role'], GlossaryKey> = {
    stem: 'basics.heavenlyStems',
    main: 'basics.mainQi',
    middle: 'basics.hiddenStems',
    residual: 'basics.hiddenStems',
};

interface ElementSourcesProps {
    share: ElementShare;
}

/** The characters behind an element's weight. */
export default function ElementSources({ share }: ElementSourcesProps) {
    const { t } = useTranslation('analysis');
    const script = useSetting('script');

    const describeSource = ({ position, role, branch }: ElementSource) =>
        role === 'stem' || branch === null
            ? t(`elements.stems.${position}`)
            : t(`elements.roles.${role}`, {
                  branch: `${t(`elements.branches.${position}`)} ${formatCharacter('branch', branch, script)}`,
              });

    return (
        <View testID="element-sources" style={styles.sources}>
            <TermHeading concept={{ key: `element.${share.element}` }} />
            {share.sources.length === 0 && <AppText tone="secondary">{t('elements.noSources')}</AppText>}
            {share.sources.map((source) => (
                <View key={`${source.position}.${source.role}`} style={styles.source}>
                    <TermTile kind="stem" index={source.stem} size={styles.description.minHeight} />
                    <TermButton
                        concept={{ key: ROLE_TERM_KEYS[source.role] }}
                        aria-label={describeSource(source)}
                        style={styles.description}
                    >
                        <AppText>{describeSource(source)}</AppText>
                    </TermButton>
                    <AppText isBold>{formatWeight(source.weight)}</AppText>
                </View>
            ))}
        </View>
    );
}
