import type { BlockedMember } from '@contract/blocks';
import type { Member } from '@contract/members';
import type { Passkey } from '@contract/passkeys';

export interface MemberRow extends Omit<Member, 'banned'> {
    email: string;
    /** The folded nickname, which is unique. */
    nicknameKey: string | null;
}

/** A member as the rules see them. `banned` is whether a ban row names the member. */
export interface Account extends Member {
    email: string;
}

export interface SessionRow {
    tokenHash: string;
    memberId: string;
    expiresAt: string;
}

export interface PasskeyRow extends Passkey {
    memberId: string;
    credentialId: string;
    /** The COSE key, as base64url. */
    publicKey: string;
    signatureCount: number;
}

export interface BlockRow {
    blockerId: string;
    blockedId: string;
}

export interface AccountTables {
    members: {
        findById(id: string): Promise<Account | undefined>;
        findByEmail(email: string): Promise<Account | undefined>;
        findByNicknameKey(nicknameKey: string): Promise<Account | undefined>;
        findBySession(tokenHash: string, now: string): Promise<Account | undefined>;
        insert(member: MemberRow): Promise<void>;
        update(id: string, changes: Partial<Pick<MemberRow, 'nickname' | 'nicknameKey' | 'role'>>): Promise<void>;
        /** Also deletes the member's sessions, passkeys and blocks, and clears `reporterId` on their reports. */
        delete(id: string): Promise<void>;
    };
    sessions: {
        insert(session: SessionRow): Promise<void>;
        delete(tokenHash: string): Promise<void>;
    };
    passkeys: {
        findByCredentialId(credentialId: string): Promise<PasskeyRow | undefined>;
        /** Oldest first. */
        listByMember(memberId: string): Promise<PasskeyRow[]>;
        insert(passkey: PasskeyRow): Promise<void>;
        update(id: string, changes: Pick<PasskeyRow, 'signatureCount' | 'lastUsedAt'>): Promise<void>;
        delete(id: string): Promise<void>;
    };
    blocks: {
        listByBlocker(blockerId: string): Promise<BlockedMember[]>;
        insert(block: BlockRow): Promise<void>;
        delete(block: BlockRow): Promise<void>;
    };
}
