CREATE TABLE points_entries (
  user_id CHAR(36) NOT NULL,
  id BIGINT NOT NULL AUTO_INCREMENT,
  amount INT NOT NULL,
  reason VARCHAR(10) NOT NULL,
  ref_id VARCHAR(36) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (user_id, id),
  KEY points_entries_id (id),
  UNIQUE KEY points_entries_ref (user_id, reason, ref_id),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin
