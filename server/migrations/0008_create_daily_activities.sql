CREATE TABLE daily_activities (
  user_id CHAR(36) NOT NULL,
  local_date DATE NOT NULL,
  steps INT NOT NULL,
  is_goal_met BOOLEAN NOT NULL,
  PRIMARY KEY (user_id, local_date),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin
