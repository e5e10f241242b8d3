-- An earlier release would never empty this queue.
UPDATE schema_compatibility SET required_version = 12;

-- The trips of deleted accounts that still hold personal data. The rows commit with the deletion,
-- so a crash only delays their anonymisation.
CREATE TABLE queued_anonymisations (
    driver_id uuid NOT NULL,
    trip_id uuid NOT NULL,
    PRIMARY KEY (driver_id, trip_id)
);
