/** The width of the character drawn under each member's column. */
export const NODE_WIDTH = 20;
const LINE_GAP = 8;

/** A horizontal extent in points, from the left edge of the board. */
export interface Span {
    left: number;
    right: number;
}

export interface LineRequest {
    columnIndexes: number[];
    labelWidth: number;
}

export interface LineLayout {
    /** The row, from 0. Lines that do not overlap share one. */
    rowIndex: number;
    /** The centre of each member's node, in the order of `columnIndexes`. */
    nodeCenters: number[];
    label: Span;
    /** The extent of the nodes and the label together. */
    bounds: Span;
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

function isOverlapping(first: Span, second: Span): boolean {
    return first.left < second.right + LINE_GAP && second.left < first.right + LINE_GAP;
}

/** Puts each line in the first row that has room for it. The result is in the order of `requests`. */
export function layOutLines(requests: LineRequest[], columnCount: number, columnWidth: number): LineLayout[] {
    const layouts: LineLayout[] = [];
    for (const { columnIndexes, labelWidth } of requests) {
        const nodeCenters = columnIndexes.map((index) => (index + 0.5) * columnWidth);
        const nodes = nodeCenters
            .map((center) => ({ left: center - NODE_WIDTH / 2, right: center + NODE_WIDTH / 2 }))
            .sort((first, second) => first.left - second.left);
        const label = positionLabel(nodes, labelWidth, columnCount * columnWidth);
        const bounds = {
            left: Math.min(label.left, nodes[0].left),
            right: Math.max(label.right, nodes[nodes.length - 1].right),
        };

        const blockedRows = layouts
            .filter((other) => isOverlapping(other.bounds, bounds))
            .map((other) => other.rowIndex);
        let rowIndex = 0;
        while (blockedRows.includes(rowIndex)) {
            rowIndex++;
        }
        layouts.push({ rowIndex, nodeCenters, label, bounds });
    }
    return layouts;
}
