DROP FUNCTION count_inserted_trips, count_changed_trip, count_changed_payment, add_to_commission_totals CASCADE;
DROP TABLE commission_totals;
ALTER TABLE flagged_phone_hashes DROP COLUMN driver_ids;
DELETE FROM payments WHERE voided_at IS NOT NULL;
ALTER TABLE payments DROP COLUMN voided_at, DROP COLUMN void_reason;
DROP INDEX trips_state_accepted, trips_active_accepted, trips_driver_accepted, trips_driver_cancelled,
    trips_cancelled_after_start, trips_driver_cancelled_after_start;
ALTER TABLE trips DROP COLUMN trip_number, DROP COLUMN is_completed_by_operator, DROP COLUMN is_cancelled_after_start;
