import { sql, type Kysely } from 'kysely';

export async function createModerationSchema(database: Kysely<unknown>): Promise<void> {
    await sql`
        create table reports (
            id uuid primary key,
            target_type text not null check (target_type in ('post', 'comment')),
            target_id uuid not null,
            reporter_id uuid references members on delete set null,
            reason text not null check (reason in ('spam', 'abuse', 'other')),
            state text not null check (state in ('open', 'resolved')),
            created_at timestamptz not null,
            unique (target_id, target_type, reporter_id)
        );
        create index reports_by_reporter on reports (reporter_id);

        create table queue_entries (
            sequence bigint generated always as identity,
            target_type text not null check (target_type in ('post', 'comment')),
            target_id uuid not null,
            state text not null check (state in ('open', 'hidden')),
            queued_at timestamptz not null,
            primary key (target_id, target_type)
        );
        create index queue_entries_by_state on queue_entries (state, sequence);

        -- member_id has no foreign key, because a ban outlives its account.
        create table bans (
            member_id uuid primary key,
            sequence bigint generated always as identity unique,
            email_hash text not null unique,
            created_at timestamptz not null
        );
    `.execute(database);
}
