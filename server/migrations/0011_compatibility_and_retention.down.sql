DROP INDEX requests_with_passenger, trips_with_passenger;
DROP TABLE schema_compatibility;
