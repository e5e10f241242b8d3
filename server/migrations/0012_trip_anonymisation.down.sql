DROP TABLE queued_anonymisations;
