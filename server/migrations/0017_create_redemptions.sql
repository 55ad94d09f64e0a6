CREATE TABLE redemptions (
  sequence_number BIGINT NOT NULL AUTO_INCREMENT,
  id CHAR(36) NOT NULL,
  user_id CHAR(36) NOT NULL,
  reward_id CHAR(36) NOT NULL,
  reward_title VARCHAR(100) NOT NULL,
  cost INT NOT NULL,
  state VARCHAR(10) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (sequence_number),
  UNIQUE KEY redemptions_id (id),
  KEY redemptions_user (user_id, sequence_number),
  KEY redemptions_state (state, sequence_number),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
  FOREIGN KEY (reward_id) REFERENCES rewards (id)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin
