-- The app chooses the id, so that a retry is harmless.
CREATE TABLE sos_alerts (
    id uuid PRIMARY KEY,
    driver_id uuid NOT NULL REFERENCES drivers,
    raised_at timestamptz NOT NULL, -- By the phone's clock; earlier than received_at without signal.
    received_at timestamptz NOT NULL,
    lat double precision,
    lng double precision,
    located_at timestamptz,
    sms_due_at timestamptz, -- The next attempt to send the SMS; NULL once none is needed.
    sms_attempt_count integer NOT NULL DEFAULT 0,
    sms_sent_at timestamptz,
    acknowledged_at timestamptz,
    CONSTRAINT sos_alerts_location_is_complete CHECK (num_nulls(lat, lng, located_at) IN (0, 3))
);

CREATE INDEX sos_alerts_received ON sos_alerts (received_at, id);
CREATE INDEX sos_alerts_driver_received ON sos_alerts (driver_id, received_at);
CREATE INDEX sos_alerts_sms_due ON sos_alerts (sms_due_at) WHERE sms_due_at IS NOT NULL;
CREATE INDEX sos_alerts_located ON sos_alerts (received_at) WHERE located_at IS NOT NULL;
