CREATE TABLE weekly_activities (
  user_id CHAR(36) NOT NULL,
  week_start DATE NOT NULL,
  steps INT NOT NULL,
  is_listed BOOLEAN NOT NULL DEFAULT FALSE,
  PRIMARY KEY (user_id, week_start),
  KEY weekly_activities_leaderboard (week_start, is_listed, steps),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin
