import { sql, type Kysely } from 'kysely';

const TABLES = sql`
    create table posts (
        id uuid primary key,
        sequence bigint generated always as identity constraint posts_by_sequence unique,
        author_id uuid references members,
        title text not null check (status = 'deleted' or char_length(title) between 2 and 80),
        body text not null check (char_length(body) between 1 and 5000),
        tags text[] not null default '{}',
        chart_snapshot jsonb,
        status text not null default 'visible' check (status in ('visible', 'hidden', 'deleted')),
        comment_count integer not null default 0,
        created_at timestamptz not null default now(),
        edited_at timestamptz,
        check ((author_id is null) = (status = 'deleted'))
    );
    create index posts_by_author on posts (author_id);

    create table comments (
        id uuid primary key,
        sequence bigint generated always as identity,
        post_id uuid not null references posts,
        author_id uuid references members,
        body text not null check (char_length(body) between 1 and 1000),
        status text not null default 'visible' check (status in ('visible', 'hidden', 'deleted')),
        created_at timestamptz not null default now(),
        edited_at timestamptz,
        check ((author_id is null) = (status = 'deleted'))
    );
    create index comments_by_post on comments (post_id, sequence);
    create index comments_by_author on comments (author_id);
`;

// A GIN index on posts.tags finds a tag's posts but cannot return them in order, so a trigger keeps this table.
const TAG_INDEX = sql`
    create table post_tags (
        tag text not null,
        post_sequence bigint not null,
        constraint post_tags_by_tag primary key (tag, post_sequence)
    );

    create function index_post_tags() returns trigger language plpgsql as $$
    begin
        if tg_op <> 'INSERT' then
            delete from post_tags where tag = any (old.tags) and post_sequence = old.sequence;
        end if;
        insert into post_tags select unnest(new.tags), new.sequence;
        return null;
    end $$;

    create trigger index_tags after insert or delete or update of tags on posts
        for each row execute function index_post_tags();
`;

// A trigger, because row-level security does not apply to a superuser. Counts, hiding and restoring do not fire it.
const AUTHOR_CHECK = sql`
    create function require_author() returns trigger language plpgsql as $$
    begin
        if (old.author_id::text = current_setting('gidung.acting_member_id', true)) is not true then
            raise insufficient_privilege using message = 'gidung.acting_member_id is not the author of this row';
        end if;
        if new.author_id <> old.author_id then
            raise insufficient_privilege using message = 'author_id cannot be set to another member';
        end if;
        return coalesce(new, old);
    end $$;

    create trigger require_author_on_update before update on posts for each row
        when ((old.author_id, old.title, old.body, old.tags, old.chart_snapshot, old.edited_at, old.status = 'deleted')
            is distinct from
            (new.author_id, new.title, new.body, new.tags, new.chart_snapshot, new.edited_at, new.status = 'deleted'))
        execute function require_author();
    create trigger require_author_on_delete before delete on posts for each row execute function require_author();

    create trigger require_author_on_update before update on comments for each row
        when ((old.author_id, old.post_id, old.body, old.edited_at, old.status = 'deleted')
            is distinct from
            (new.author_id, new.post_id, new.body, new.edited_at, new.status = 'deleted'))
        execute function require_author();
    create trigger require_author_on_delete before delete on comments for each row execute function require_author();
`;

export async function createContentSchema(database: Kysely<unknown>): Promise<void> {
    await TABLES.execute(database);
    await TAG_INDEX.execute(database);
    await AUTHOR_CHECK.execute(database);
}
