CREATE TABLE reminders (
    id BINARY(16) PRIMARY KEY,
    submission_id BINARY(16) NOT NULL,
    kind ENUM('auto', 'manual') NOT NULL,
    sent_at DATETIME(6) NOT NULL,
    FOREIGN KEY (submission_id) REFERENCES submissions (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;
