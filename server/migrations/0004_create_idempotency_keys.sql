CREATE TABLE idempotency_keys (
    user_id BINARY(16) NOT NULL,
    idempotency_key VARBINARY(128) NOT NULL,
    created_at DATETIME(6) NOT NULL,
    PRIMARY KEY (user_id, idempotency_key),
    INDEX (created_at),
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;
