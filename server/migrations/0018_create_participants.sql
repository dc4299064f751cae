CREATE TABLE participants (
    conversation_id BINARY(16) NOT NULL,
    member_id BINARY(16) NOT NULL,
    read_sequence BIGINT NOT NULL DEFAULT 0,
    unread_count BIGINT NOT NULL DEFAULT 0,
    -- The last message that an unread-message email has covered.
    emailed_sequence BIGINT NOT NULL DEFAULT 0,
    -- The sent_at of the oldest message that is neither read nor covered by an email.
    unnotified_since DATETIME(6),
    PRIMARY KEY (conversation_id, member_id),
    INDEX (unnotified_since),
    FOREIGN KEY (conversation_id) REFERENCES conversations (id),
    FOREIGN KEY (member_id) REFERENCES members (id)
) CHARACTER SET utf8mb4;
