CREATE TABLE workout_tombstones (
  user_id CHAR(36) NOT NULL,
  revision BIGINT NOT NULL,
  id CHAR(36) NOT NULL,
  PRIMARY KEY (user_id, revision),
  UNIQUE KEY workout_tombstones_id (user_id, id),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin
