CREATE TABLE posts (
  sequence_number BIGINT NOT NULL AUTO_INCREMENT,
  id CHAR(36) NOT NULL,
  author_id CHAR(36) NOT NULL,
  author_name VARCHAR(40) NOT NULL,
  author_avatar_id VARCHAR(36) NOT NULL,
  text VARCHAR(500) NOT NULL,
  image_id VARCHAR(36) NOT NULL,
  like_count INT NOT NULL,
  is_hidden BOOLEAN NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (sequence_number),
  UNIQUE KEY posts_id (id),
  KEY posts_is_hidden (is_hidden),
  FOREIGN KEY (author_id) REFERENCES users (id) ON DELETE CASCADE,
  CONSTRAINT posts_like_count CHECK (like_count >= 0)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin
