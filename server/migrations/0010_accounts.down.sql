DROP INDEX code_sends_phone, code_sends_address;
ALTER TABLE code_sends DROP COLUMN is_withheld;
ALTER TABLE settings DROP COLUMN minimum_app_version, DROP COLUMN app_update_url;
DROP TABLE driver_changes;
