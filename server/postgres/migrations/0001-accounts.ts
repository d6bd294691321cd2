import { sql, type Kysely } from 'kysely';

export async function createAccountSchema(database: Kysely<unknown>): Promise<void> {
    await sql`
        create table members (
            id uuid primary key,
            email text not null unique,
            nickname text check (char_length(nickname) between 2 and 16),
            nickname_key text unique,
            role text not null default 'member' check (role in ('member', 'moderator')),
            created_at timestamptz not null default now()
        );

        create table sessions (
            token_hash text primary key,
            member_id uuid not null references members on delete cascade,
            expires_at timestamptz not null
        );
        create index sessions_by_member on sessions (member_id);
        create index sessions_by_expiry on sessions (expires_at);

        create table passkeys (
            id uuid primary key,
            member_id uuid not null references members on delete cascade,
            credential_id text not null unique,
            public_key text not null,
            signature_count bigint not null,
            created_at timestamptz not null,
            last_used_at timestamptz
        );
        create index passkeys_by_member on passkeys (member_id);

        create table blocks (
            blocker_id uuid not null references members on delete cascade,
            blocked_id uuid not null references members on delete cascade,
            primary key (blocker_id, blocked_id)
        );
        create index blocks_by_blocked on blocks (blocked_id);

        create table sign_in_codes (
            email_hash text primary key,
            code_hash text not null,
            attempt_count integer not null,
            expires_at timestamptz not null
        );

        create table challenges (
            challenge_hash text primary key,
            member_id uuid,
            expires_at timestamptz not null
        );

        create table rate_events (
            id uuid primary key,
            key text not null,
            expires_at timestamptz not null
        );
        create index rate_events_by_key on rate_events (key, expires_at);
    `.execute(database);
}
