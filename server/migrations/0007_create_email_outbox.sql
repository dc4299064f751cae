CREATE TABLE email_outbox (
    id BIGINT AUTO_INCREMENT PRIMARY KEY,
    -- Exactly one of recipient_email and recipient_member_id is set.
    recipient_email VARCHAR(254) COLLATE utf8mb4_bin,
    recipient_member_id BINARY(16),
    sender_member_id BINARY(16),
    template VARCHAR(64) NOT NULL,
    parameters JSON NOT NULL,
    is_bulk BOOLEAN NOT NULL,
    created_at DATETIME(6) NOT NULL,
    next_attempt_at DATETIME(6) NOT NULL,
    INDEX delivery_order (is_bulk, next_attempt_at)
) CHARACTER SET utf8mb4;
