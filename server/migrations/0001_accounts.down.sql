DROP TABLE orphaned_photos, flagged_phone_hashes, code_sends, sign_in_codes, sessions, accounts;
