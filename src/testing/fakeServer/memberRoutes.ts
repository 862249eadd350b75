import type { Invite, User } from '../../types/generated';
import {
  HttpError,
  toDetail,
  type Database,
  type InviteRow,
  type ListRow,
} from './database';
import type { Routes } from './route';

const MAX_CO_MANAGERS = 5;

const INVITE_ERRORS = {
  accepted: [409, 'invite_already_accepted'],
  revoked: [410, 'invite_revoked'],
  expired: [410, 'invite_expired'],
} as const;

function toInvite({ id, listId, email, status, expiresAt }: InviteRow): Invite {
  return { id, listId, email, status, expiresAt };
}

function findPendingInvites(db: Database, listId: string): InviteRow[] {
  return db.invites.filter(
    invite => invite.listId === listId && invite.status === 'pending',
  );
}

function findMembers(db: Database, list: ListRow): User[] {
  return list.memberIds.flatMap(userId => db.users.get(userId) ?? []);
}

function checkMemberLimit(list: ListRow): void {
  if (list.memberIds.length > MAX_CO_MANAGERS) {
    throw new HttpError(409, 'member_limit');
  }
}

export const memberRoutes = {
  getMembers: {
    pattern: 'GET /lists/{listId}/members',
    handle({ db, user, path }) {
      const list = db.findMemberList(user, path.listId);
      return {
        members: findMembers(db, list).map(({ id, email, displayName }) => ({
          userId: id,
          email,
          displayName,
          role: id === list.fields.ownerId ? 'owner' : 'comanager',
          addedAt: list.fields.createdAt,
        })),
        invites: findPendingInvites(db, path.listId).map(toInvite),
      };
    },
  },
  removeMember: {
    pattern: 'DELETE /lists/{listId}/members/{userId}',
    handle({ db, user, path }) {
      const list = db.findMemberList(user, path.listId);
      if (path.userId === list.fields.ownerId) {
        throw new HttpError(403, 'forbidden');
      }
      list.memberIds = list.memberIds.filter(id => id !== path.userId);
    },
  },
  createInvite: {
    pattern: 'POST /lists/{listId}/invites',
    status: 201,
    handle({ db, user, path, body: { email } }) {
      const list = db.findMemberList(user, path.listId);
      if (findMembers(db, list).some(member => member.email === email)) {
        throw new HttpError(409, 'already_member');
      }
      checkMemberLimit(list);
      return toInvite(
        findPendingInvites(db, path.listId).find(row => row.email === email) ??
          db.createInvite(list, email, { inviterId: user.id }),
      );
    },
  },
  revokeInvite: {
    pattern: 'DELETE /lists/{listId}/invites/{inviteId}',
    handle({ db, user, path }) {
      db.findMemberList(user, path.listId);
      const invite = findPendingInvites(db, path.listId).find(
        ({ id }) => id === path.inviteId,
      );
      if (invite) {
        invite.status = 'revoked';
      }
    },
  },
  getReceivedInvites: {
    pattern: 'GET /me/invites',
    handle: ({ db, user }) => ({
      invites: [...db.lists.values()].flatMap(({ fields }) =>
        findPendingInvites(db, fields.id)
          .filter(invite => invite.email === user.email)
          .map(({ token, expiresAt, inviterId }) => {
            const inviter = db.users.get(inviterId);
            return {
              token,
              expiresAt,
              listTitle: fields.title,
              occasion: fields.occasion,
              theme: fields.theme,
              eventDate: fields.eventDate,
              inviterName: inviter?.displayName || inviter?.email || '',
            };
          }),
      ),
    }),
  },
  acceptInvite: {
    pattern: 'POST /invites/{token}/accept',
    handle({ db, user, path }) {
      const invite = db.invites.find(({ token }) => token === path.token);
      const list = db.lists.get(invite?.listId ?? '');
      if (!invite || !list) {
        throw new HttpError(404, 'invite_not_found');
      }
      if (invite.email !== user.email) {
        throw new HttpError(403, 'invite_wrong_account');
      }
      if (invite.status !== 'pending') {
        const [status, code] = INVITE_ERRORS[invite.status];
        throw new HttpError(status, code);
      }
      checkMemberLimit(list);
      invite.status = 'accepted';
      list.memberIds.push(user.id);
      return toDetail(list, user.id);
    },
  },
} satisfies Partial<Routes>;
