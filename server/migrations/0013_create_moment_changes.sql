CREATE TABLE moment_changes (
    id BIGINT AUTO_INCREMENT PRIMARY KEY,
    event_id BINARY(16) NOT NULL,
    revision BIGINT NOT NULL,
    moment_id BINARY(16) NOT NULL,
    -- NULL for an added moment.
    content_before JSON,
    -- NULL for a deleted moment.
    content_after JSON,
    changed_at DATETIME(6) NOT NULL,
    changed_by BINARY(16) NOT NULL,
    INDEX (event_id, revision),
    FOREIGN KEY (event_id) REFERENCES events (id)
) CHARACTER SET utf8mb4;
