CREATE TABLE answers (
    id BINARY(16) PRIMARY KEY,
    event_id BINARY(16) NOT NULL,
    question_id BINARY(16) NOT NULL,
    -- NULL for the venue answer.
    vendor_id BINARY(16),
    value VARCHAR(2000) NOT NULL,
    updated_at DATETIME(6) NOT NULL,
    UNIQUE (question_id, vendor_id),
    FOREIGN KEY (event_id) REFERENCES events (id),
    FOREIGN KEY (question_id) REFERENCES questions (id) ON DELETE CASCADE,
    FOREIGN KEY (vendor_id) REFERENCES members (id)
) CHARACTER SET utf8mb4;
