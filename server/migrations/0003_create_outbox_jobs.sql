CREATE TABLE outbox_jobs (
  id CHAR(36) NOT NULL,
  kind VARCHAR(50) NOT NULL,
  subject_id VARCHAR(100) NOT NULL,
  user_id CHAR(36) NULL,
  enqueue_at DATETIME(3) NOT NULL,
  expires_at DATETIME(3) NULL,
  PRIMARY KEY (id),
  KEY outbox_jobs_enqueue_at (enqueue_at),
  FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin
