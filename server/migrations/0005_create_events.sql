CREATE TABLE events (
    id BINARY(16) PRIMARY KEY,
    name VARCHAR(120) NOT NULL,
    starts_at DATETIME(6) NOT NULL,
    ends_at DATETIME(6) NOT NULL,
    time_zone VARCHAR(64) NOT NULL,
    venue_name VARCHAR(120) NOT NULL,
    venue_address VARCHAR(300) NOT NULL,
    status ENUM('draft', 'active', 'completed', 'cancelled') NOT NULL,
    created_by BINARY(16),
    timeline_revision BIGINT NOT NULL DEFAULT 0,
    -- When the digest job next examines this event; NULL if every change is processed.
    digest_due_at DATETIME(6),
    INDEX (ends_at),
    INDEX (digest_due_at),
    FOREIGN KEY (created_by) REFERENCES users (id) ON DELETE SET NULL
) CHARACTER SET utf8mb4;
