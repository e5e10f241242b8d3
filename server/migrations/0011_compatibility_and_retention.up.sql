-- A release starts on this database only if it has migration required_version.
CREATE TABLE schema_compatibility (
    is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
    required_version integer NOT NULL
);

INSERT INTO schema_compatibility (required_version) VALUES (11);

-- The rows that retention has yet to erase, so that it never reads older history.
CREATE INDEX requests_with_passenger ON requests (created_at) WHERE passenger_phone <> '';
CREATE INDEX trips_with_passenger ON trips (accepted_at) WHERE contact_phone <> '';
