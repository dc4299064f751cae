CREATE TABLE messages (
    conversation_id BINARY(16) NOT NULL,
    sequence BIGINT NOT NULL,
    id BINARY(16) NOT NULL,
    sender_id BINARY(16) NOT NULL,
    text TEXT NOT NULL,
    attachment_key BINARY(16),
    sent_at DATETIME(6) NOT NULL,
    PRIMARY KEY (conversation_id, sequence),
    UNIQUE (sender_id, id),
    FOREIGN KEY (conversation_id) REFERENCES conversations (id),
    FOREIGN KEY (sender_id) REFERENCES members (id),
    FOREIGN KEY (attachment_key) REFERENCES files (file_key)
) CHARACTER SET utf8mb4;
