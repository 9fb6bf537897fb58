DROP TABLE card_attempts;
