CREATE TABLE sessions (
    token_hash VARBINARY(32) PRIMARY KEY,
    user_id BINARY(16) NOT NULL,
    last_used_at DATETIME(6) NOT NULL,
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;
