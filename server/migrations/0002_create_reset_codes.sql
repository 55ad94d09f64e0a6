CREATE TABLE reset_codes (
  user_id CHAR(36) NOT NULL,
  code_hash BINARY(32) NOT NULL,
  attempt_count INT NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  PRIMARY KEY (user_id),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin
