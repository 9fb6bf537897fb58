DROP TABLE payments;

UPDATE missions SET record = regexp_replace(record, ',"repairMissionId":(null|"[0-9a-f-]+")', '');
