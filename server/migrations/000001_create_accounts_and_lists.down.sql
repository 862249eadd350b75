DROP TABLE reservations, items, invites, list_members, lists, sign_in_codes, sessions, users;
