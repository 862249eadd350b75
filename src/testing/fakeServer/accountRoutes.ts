import { HttpError, toDetail } from './database';
import type { Routes } from './route';

export const accountRoutes = {
  requestSignInCode: {
    pattern: 'POST /auth/code',
    isPublic: true,
    handle({ db, body: { email, locale = 'is' } }) {
      const previousCode = db.codesByEmail.get(email)?.code ?? '123455';
      const code = String(Number(previousCode) + 1);
      db.codesByEmail.set(email, { code, locale });
    },
  },
  verifySignInCode: {
    pattern: 'POST /auth/verify',
    isPublic: true,
    handle({ db, body: { email, code } }) {
      const sentCode = db.codesByEmail.get(email);
      if (sentCode?.code !== code) {
        throw new HttpError(401, 'invalid_code');
      }
      db.codesByEmail.delete(email);
      const user =
        [...db.users.values()].find(other => other.email === email) ??
        db.createUser({ email, locale: sentCode.locale });
      return { token: db.createToken(user.id), user };
    },
  },
  signOut: {
    pattern: 'POST /auth/sign-out',
    handle({ db, token }) {
      db.userIdsByToken.delete(token);
    },
  },
  getAccount: { pattern: 'GET /me', handle: ({ user }) => user },
  updateAccount: {
    pattern: 'PATCH /me',
    handle({ db, user, body }) {
      const updatedUser = { ...user, ...body };
      db.users.set(user.id, updatedUser);
      return updatedUser;
    },
  },
  deleteAccount: {
    pattern: 'DELETE /me',
    handle({ db, user }) {
      for (const list of db.findMemberLists(user)) {
        list.memberIds = list.memberIds.filter(id => id !== user.id);
        if (list.fields.ownerId === user.id) {
          db.lists.delete(list.fields.id);
        }
      }
      db.users.delete(user.id);
    },
  },
  exportAccount: {
    pattern: 'GET /me/export',
    handle: ({ db, user }) => ({
      user,
      lists: db.findMemberLists(user).map(list => toDetail(list, user.id)),
    }),
  },
} satisfies Partial<Routes>;
