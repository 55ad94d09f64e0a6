CREATE TABLE streaks (
  user_id CHAR(36) NOT NULL,
  first_date DATE NOT NULL,
  last_date DATE NOT NULL,
  bonus_count INT NOT NULL,
  PRIMARY KEY (user_id, last_date),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin
