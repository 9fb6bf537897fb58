DROP TABLE failed_attempts, users, companies;
