CREATE TABLE document_requests (
    id BINARY(16) PRIMARY KEY,
    event_id BINARY(16) NOT NULL,
    document_type ENUM('coi', 'venue_doc', 'other') NOT NULL,
    title VARCHAR(120) NOT NULL,
    due_at DATETIME(6) NOT NULL,
    required BOOLEAN NOT NULL,
    reminders_on BOOLEAN NOT NULL,
    applies_to_all_vendors BOOLEAN NOT NULL,
    instructions TEXT,
    form_file_key BINARY(16),
    coi_requirements JSON,
    FOREIGN KEY (event_id) REFERENCES events (id),
    FOREIGN KEY (form_file_key) REFERENCES files (file_key)
) CHARACTER SET utf8mb4;
