package faultrun

// Each query returns one row per violation. A parameter is a JSON array from the journal.
const (
	// A trip that was driven without signal after its cancellation is completed, but was not active.
	overlappingTripsSQL = `
		WITH active AS (
			SELECT * FROM trips WHERE state <> 'completed' OR request_id::text NOT IN (SELECT json_array_elements_text($1))
		)
		SELECT a.driver_id, a.id, b.id AS other_id FROM active AS a
		JOIN active AS b ON a.driver_id = b.driver_id AND a.id < b.id
		WHERE tstzrange(a.accepted_at, a.ended_at) && tstzrange(b.accepted_at, b.ended_at)`

	winnerMismatchesSQL = `
		SELECT requests.id, count(bids.id) AS winner_count FROM requests
		LEFT JOIN trips ON trips.request_id = requests.id
		LEFT JOIN bids ON bids.request_id = requests.id AND bids.status = 'won'
		GROUP BY requests.id
		HAVING count(bids.id) > 1
			OR bool_or((bids.driver_id, bids.fare_lkr) IS DISTINCT FROM (trips.driver_id, trips.fare_lkr))`

	unmatchedAcceptancesSQL = `
		SELECT coalesce(trips.id, sent.id) AS id
		FROM json_to_recordset($1) AS sent (id uuid, "driverId" uuid, "fareLkr" integer)
		FULL JOIN trips ON (trips.id, driver_id, fare_lkr) = (sent.id, "driverId", "fareLkr")
		GROUP BY 1
		HAVING count(trips.id) <> 1 OR count(sent.id) <> 1`

	missingBidsSQL = `
		SELECT * FROM json_to_recordset($1) AS sent (id uuid, "requestId" uuid, "fareLkr" integer)
		EXCEPT SELECT id, request_id, fare_lkr FROM bids`

	// The drivers' queues are empty by now, so the stored pings must equal the acknowledged ones.
	unmatchedPingsSQL = `
		SELECT coalesce(trip_id, "tripId") AS trip_id, coalesce(recorded_at, at) AS at, count(trip_id) AS stored_count
		FROM json_to_recordset($1) AS sent ("tripId" uuid, at timestamptz, lat float8, lng float8)
		FULL JOIN pings ON (trip_id, recorded_at, pings.lat, pings.lng) = ("tripId", at, sent.lat, sent.lng)
		GROUP BY 1, 2
		HAVING count(trip_id) <> 1 OR count("tripId") <> 1`

	missingCommandsSQL = `
		SELECT sent.* FROM json_to_recordset($1) AS sent ("tripId" uuid, action text, at timestamptz)
		LEFT JOIN trips ON trips.id = "tripId"
		WHERE at IS DISTINCT FROM CASE
			WHEN action = 'arrive' THEN arrived_at
			WHEN action = 'start' THEN started_at
			WHEN is_completed_by_operator OR (action, cancelled_by) = ('cancel', 'passenger') THEN at
			WHEN (action, state) IN (('complete', 'completed'), ('cancel', 'cancelled')) THEN ended_at
		END`

	// A trip begins at version 1. Each command adds 1, and so do the passenger's cancellation, the
	// operator's completion, and finding the pickup's road location after a routing outage.
	doubledCommandsSQL = `
		SELECT trips.id, version, count("tripId") AS command_count FROM trips
		LEFT JOIN json_to_recordset($1) AS sent ("tripId" uuid) ON trips.id = "tripId"
		GROUP BY trips.id
		HAVING version > 1 + count("tripId") + is_completed_by_operator::integer
			+ (request_id::text IN (SELECT json_array_elements_text($2)))::integer
			+ (SELECT is_approximate FROM requests WHERE requests.id = request_id)::integer`

	// Without its replacement, a bid is withdrawn only when its driver gets a trip.
	partialPriceChangesSQL = `
		SELECT sent.* FROM json_to_recordset($1) AS sent (id uuid, "replacesBidId" uuid)
		JOIN bids AS replaced ON replaced.id = "replacesBidId"
		LEFT JOIN bids AS replacement ON replacement.id = sent.id
		WHERE CASE
			WHEN replacement.id IS NOT NULL THEN replaced.status <> 'withdrawn'
			ELSE replaced.status = 'withdrawn' AND NOT EXISTS (
				SELECT FROM trips
				WHERE trips.driver_id = replaced.driver_id AND accepted_at <= replaced.closed_at AND ended_at >= replaced.created_at
			)
		END`

	missingOperatorCompletionsSQL = `
		SELECT json_array_elements_text($1)::uuid AS id EXCEPT SELECT id FROM trips WHERE state = 'completed'`

	unmatchedPaymentsSQL = `
		SELECT coalesce(payments.id, sent.id) AS id
		FROM json_to_recordset($1) AS sent (id uuid, "driverId" uuid, "amountLkr" integer, "isVoided" boolean)
		FULL JOIN payments ON (payments.id, driver_id, amount_lkr, voided_at IS NOT NULL) = (sent.id, "driverId", "amountLkr", "isVoided")
		WHERE payments.id IS NULL OR sent.id IS NULL`

	unmatchedSosAlertsSQL = `
		SELECT id FROM json_to_recordset($1) AS sent (id uuid, at timestamptz)
		FULL JOIN sos_alerts USING (id)
		WHERE raised_at IS DISTINCT FROM at`

	wrongAmountsSQL = `
		SELECT id, fare_lkr, commission_lkr, net_lkr FROM trips
		WHERE CASE state
			WHEN 'cancelled' THEN commission_lkr <> 0 OR net_lkr <> 0
			ELSE commission_lkr <> round(fare_lkr * commission_basis_points / 10000.0) OR net_lkr <> fare_lkr - commission_lkr
		END`

	openRecordsSQL = `
		SELECT 'request' AS kind, id FROM requests WHERE status = 'open'
		UNION SELECT 'bid', id FROM bids WHERE status = 'open'
		UNION SELECT 'recipients', request_id FROM request_recipients
		UNION SELECT 'SOS message', id FROM sos_alerts WHERE sms_sent_at IS NULL
		UNION SELECT 'trip', id FROM trips WHERE ended_at IS NULL`
)
