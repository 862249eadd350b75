import { removeInvisibleMarks } from './text.utils';

const MAX_EMAIL_LENGTH = 254;
const EMAIL = /^[^\s@<>(),;:"]+@(?:[^\s@<>(),;:".]+\.)+[^\s@<>(),;:".]{2,}$/;

export function normalizeEmail(text: string): string | null {
  const email = removeInvisibleMarks(text).trim().toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL.test(email) ? email : null;
}
