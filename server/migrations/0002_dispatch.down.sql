DROP TABLE pings, trips, bids, request_recipients, requests, drivers, passengers, settings;

DROP TYPE
    cancelled_by, cancel_reason, trip_state, bid_status, request_status,
    offline_reason, block_kind, driver_status, vehicle_type;
