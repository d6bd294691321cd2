/** A row with its insertion number, which is unique in its table and orders pages. */
export type Sequenced<Row> = Row & { sequence: number };

export interface PageRange {
    /** The `sequence` of the previous page's last row, or `null` for the first page. */
    lastSequence: number | null;
    limit: number;
}
