DROP TABLE queued_anonymisations;
UPDATE schema_compatibility SET required_version = 11;
