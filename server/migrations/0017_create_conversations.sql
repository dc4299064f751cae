CREATE TABLE conversations (
    id BINARY(16) PRIMARY KEY,
    event_id BINARY(16) NOT NULL,
    kind ENUM('broadcast', 'direct') NOT NULL,
    last_sequence BIGINT NOT NULL DEFAULT 0,
    FOREIGN KEY (event_id) REFERENCES events (id)
) CHARACTER SET utf8mb4;
