ALTER TABLE trips
    ADD COLUMN trip_number integer NOT NULL GENERATED ALWAYS AS IDENTITY (START WITH 1001) UNIQUE,
    ADD COLUMN is_completed_by_operator boolean NOT NULL DEFAULT false,
    -- As a column, this condition has statistics. The planner would take its two parts as independent.
    ADD COLUMN is_cancelled_after_start boolean NOT NULL
        GENERATED ALWAYS AS (cancelled_by IS NOT NULL AND started_at IS NOT NULL) STORED;

-- With trips_accepted, these give every filter of ListTrips an index in the list's order.
CREATE INDEX trips_state_accepted ON trips (state, accepted_at, id);
CREATE INDEX trips_active_accepted ON trips (accepted_at, id) WHERE ended_at IS NULL;
CREATE INDEX trips_driver_accepted ON trips (driver_id, accepted_at, id);
CREATE INDEX trips_driver_cancelled ON trips (driver_id, accepted_at, id) WHERE state = 'cancelled';
CREATE INDEX trips_cancelled_after_start ON trips (accepted_at, id) WHERE is_cancelled_after_start;
CREATE INDEX trips_driver_cancelled_after_start ON trips (driver_id, accepted_at, id) WHERE is_cancelled_after_start;

ALTER TABLE payments
    ADD COLUMN voided_at timestamptz,
    ADD COLUMN void_reason text; -- NULL again after the driver's deletion.

-- The anonymised records that caused the flag. Empty in a row that release 1.0.0 wrote.
ALTER TABLE flagged_phone_hashes ADD COLUMN driver_ids uuid[] NOT NULL DEFAULT '{}';

-- Running totals, so that a balance does not read the driver's history. Only the triggers below
-- write them, so no statement can leave them behind. A driver without a row has totals of 0.
CREATE TABLE commission_totals (
    driver_id uuid PRIMARY KEY,
    commission_lkr bigint NOT NULL, -- Of completed trips.
    paid_lkr bigint NOT NULL, -- Of payments that are not voided.
    version integer NOT NULL DEFAULT 1
) WITH (fillfactor = 40);

CREATE FUNCTION add_to_commission_totals(driver uuid, commission bigint, paid bigint) RETURNS void
LANGUAGE sql AS $$
    INSERT INTO commission_totals AS totals (driver_id, commission_lkr, paid_lkr)
    VALUES (driver, commission, paid)
    ON CONFLICT (driver_id) DO UPDATE SET
        commission_lkr = totals.commission_lkr + commission,
        paid_lkr = totals.paid_lkr + paid,
        version = totals.version + 1
$$;

-- Runs once per statement, because an import would otherwise update one row for each of its trips.
CREATE FUNCTION count_inserted_trips() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM add_to_commission_totals(driver_id, sum(commission_lkr), 0)
    FROM inserted_trips WHERE state = 'completed' GROUP BY driver_id;
    RETURN NULL;
END $$;

-- In the next two functions, OLD is NULL for an insertion and NEW is NULL for a deletion.
CREATE FUNCTION count_changed_trip() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.state = 'completed' THEN
        PERFORM add_to_commission_totals(OLD.driver_id, -OLD.commission_lkr, 0);
    END IF;
    IF NEW.state = 'completed' THEN
        PERFORM add_to_commission_totals(NEW.driver_id, NEW.commission_lkr, 0);
    END IF;
    RETURN NULL;
END $$;

CREATE FUNCTION count_changed_payment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.id IS NOT NULL AND OLD.voided_at IS NULL THEN
        PERFORM add_to_commission_totals(OLD.driver_id, 0, -OLD.amount_lkr);
    END IF;
    IF NEW.id IS NOT NULL AND NEW.voided_at IS NULL THEN
        PERFORM add_to_commission_totals(NEW.driver_id, 0, NEW.amount_lkr);
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER count_inserted_trips AFTER INSERT ON trips REFERENCING NEW TABLE AS inserted_trips
    FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_trips();
CREATE TRIGGER count_changed_trip AFTER UPDATE OF driver_id, state, commission_lkr OR DELETE ON trips
    FOR EACH ROW EXECUTE FUNCTION count_changed_trip();
CREATE TRIGGER count_changed_payment AFTER INSERT OR UPDATE OF driver_id, amount_lkr, voided_at OR DELETE ON payments
    FOR EACH ROW EXECUTE FUNCTION count_changed_payment();

SELECT add_to_commission_totals(driver_id, sum(commission_lkr), 0) FROM trips WHERE state = 'completed' GROUP BY driver_id;
SELECT add_to_commission_totals(driver_id, 0, sum(amount_lkr)) FROM payments GROUP BY driver_id;
