DROP TABLE road_closures;
