CREATE TABLE members (
    id BINARY(16) PRIMARY KEY,
    event_id BINARY(16) NOT NULL,
    user_id BINARY(16),
    role ENUM('planner', 'venue', 'vendor') NOT NULL,
    invited_email VARCHAR(254) COLLATE utf8mb4_bin,
    company VARCHAR(120),
    trade ENUM('catering', 'av', 'photo', 'florist', 'rentals', 'music', 'other'),
    invite_code VARCHAR(6) COLLATE utf8mb4_bin UNIQUE,
    -- The state "expired" is computed from invited_at.
    invite_state ENUM('pending', 'accepted', 'removed') NOT NULL,
    invited_at DATETIME(6) NOT NULL,
    -- Both tokens are stored unhashed, because later emails and responses repeat them.
    link_token VARCHAR(40) COLLATE utf8mb4_bin NOT NULL UNIQUE,
    calendar_token VARCHAR(40) COLLATE utf8mb4_bin NOT NULL UNIQUE,
    arrived_at DATETIME(6),
    is_email_rejected BOOLEAN NOT NULL DEFAULT FALSE,
    is_account_deleted BOOLEAN NOT NULL DEFAULT FALSE,
    -- The last timeline revision that the digest has processed for this member.
    digest_revision BIGINT NOT NULL DEFAULT 0,
    digest_sent_at DATETIME(6),
    INDEX (user_id, event_id),
    INDEX (invited_email),
    FOREIGN KEY (event_id) REFERENCES events (id),
    FOREIGN KEY (user_id) REFERENCES users (id)
) CHARACTER SET utf8mb4;
