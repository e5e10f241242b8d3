DROP INDEX code_sends_phone, code_sends_address;
ALTER TABLE code_sends DROP COLUMN is_withheld;
