CREATE TABLE rewards (
  id CHAR(36) NOT NULL,
  title VARCHAR(100) NOT NULL,
  description VARCHAR(500) NOT NULL,
  cost INT NOT NULL,
  stock INT NOT NULL,
  is_active BOOLEAN NOT NULL,
  PRIMARY KEY (id),
  CONSTRAINT rewards_stock CHECK (stock >= 0)
) ENGINE = InnoDB DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_bin
