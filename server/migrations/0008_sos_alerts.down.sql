DROP TABLE sos_alerts;
