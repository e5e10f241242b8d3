-- Commission that a driver paid to the operator, who chooses the id so that a retry is harmless.
CREATE TABLE payments (
    id uuid PRIMARY KEY,
    driver_id uuid NOT NULL REFERENCES drivers,
    amount_lkr integer NOT NULL CHECK (amount_lkr > 0),
    created_at timestamptz NOT NULL
);

CREATE INDEX payments_driver_created ON payments (driver_id, created_at);
