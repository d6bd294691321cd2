import type { CharacterKind } from '@/content/characters';

/** The width of the character drawn under each member's column. */
export const NODE_WIDTH = 20;
const LINE_GAP = 8;

/** A horizontal extent in points, from the left edge of the board. */
export interface Span {
    left: number;
    right: number;
}

interface LineRequest {
    part: CharacterKind;
    columnIndexes: number[];
    labelWidth: number;
}

interface Line {
    part: CharacterKind;
    /** The centre of each member's node, in the order of `columnIndexes`. */
    nodeCenters: number[];
    label: Span;
    /** The extent of the nodes and the label together. */
    bounds: Span;
}

export interface LineLayout extends Line {
    rowIndex: number;
}

export function getSpanWidth({ left, right }: Span): number {
    return right - left;
}

function findWidestSpan(spans: Span[]): Span {
    return spans.reduce((widest, span) => (getSpanWidth(span) > getSpanWidth(widest) ? span : widest));
}

/** A label sits on its line where it fits between two nodes, and otherwise wherever there is most room. */
function positionLabel(nodes: Span[], labelWidth: number, boardWidth: number): Span {
    const gap = findWidestSpan(nodes.slice(1).map((node, index) => ({ left: nodes[index].right, right: node.left })));
    const before = { left: 0, right: nodes[0].left };
    const after = { left: nodes[nodes.length - 1].right, right: boardWidth };
    const region = getSpanWidth(gap) >= labelWidth ? gap : findWidestSpan([gap, after, before]);
    const width = Math.min(labelWidth, getSpanWidth(region));

    if (region === before) {
        return { left: before.right - width, right: before.right };
    }
    const left = region === after ? after.left : (gap.left + gap.right - width) / 2;
    return { left, right: left + width };
}

function positionLine(
    { part, columnIndexes, labelWidth }: LineRequest,
    columnCount: number,
    columnWidth: number,
): Line {
    const nodeCenters = columnIndexes.map((index) => (index + 0.5) * columnWidth);
    const nodes = nodeCenters
        .map((center) => ({ left: center - NODE_WIDTH / 2, right: center + NODE_WIDTH / 2 }))
        .sort((first, second) => first.left - second.left);
    const label = positionLabel(nodes, labelWidth, columnCount * columnWidth);
    const bounds = {
        left: Math.min(label.left, nodes[0].left),
        right: Math.max(label.right, nodes[nodes.length - 1].right),
    };
    return { part, nodeCenters, label, bounds };
}

function isLabelledPair({ nodeCenters, label, bounds }: Line): boolean {
    return nodeCenters.length === 2 && label.left > bounds.left && label.right < bounds.right;
}

/** Two pairs may meet at a common character, since the label on each segment keeps them distinct. */
function canPrecede(first: Line, second: Line): boolean {
    const hasCommonNode =
        first.part === second.part && Math.max(...first.nodeCenters) === Math.min(...second.nodeCenters);
    return hasCommonNode
        ? isLabelledPair(first) && isLabelledPair(second)
        : first.bounds.right + LINE_GAP <= second.bounds.left;
}

/** Puts each line in the first row that has room for it. The result is in the order of `requests`. */
export function layOutLines(requests: LineRequest[], columnCount: number, columnWidth: number): LineLayout[] {
    const layouts: LineLayout[] = [];
    for (const request of requests) {
        const line = positionLine(request, columnCount, columnWidth);
        const blockedRowIndexes = layouts
            .filter((other) => !canPrecede(line, other) && !canPrecede(other, line))
            .map((other) => other.rowIndex);
        let rowIndex = 0;
        while (blockedRowIndexes.includes(rowIndex)) {
            rowIndex++;
        }
        layouts.push({ ...line, rowIndex });
    }
    return layouts;
}
