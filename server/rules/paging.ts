import { PAGE_SIZE } from '@contract/limits';
import type { Page } from '@contract/paging';
import type { PageRange, Sequenced } from '../store/paging';

/** A cursor is a row's unique `sequence`, so equal timestamps and new rows cause no repeat or gap. */
export async function readPage<Row>(
    cursor: string | undefined,
    listRows: (range: PageRange) => Promise<Sequenced<Row>[]>,
): Promise<Page<Omit<Sequenced<Row>, 'sequence'>>> {
    // The extra row shows whether another page exists.
    const rows = await listRows({ lastSequence: cursor ? Number(cursor) : null, limit: PAGE_SIZE + 1 });
    return {
        items: rows.slice(0, PAGE_SIZE).map(({ sequence, ...row }) => row),
        nextCursor: rows.length > PAGE_SIZE ? String(rows[PAGE_SIZE - 1].sequence) : null,
    };
}
