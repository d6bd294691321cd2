import type { RelationKind } from '@/engine';
import { RelationColors } from '@/Theme';

const CONFLICT_KINDS: RelationKind[] = ['stemControl', 'clash', 'punishment', 'break', 'harm'];

export function getRelationColor(kind: RelationKind): string {
    return CONFLICT_KINDS.includes(kind) ? RelationColors.conflict : RelationColors.harmony;
}
