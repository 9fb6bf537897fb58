DROP FUNCTION advance_change_sequence;
DROP TABLE sync_operations, mission_media, missions, company_counters, database_epoch;
