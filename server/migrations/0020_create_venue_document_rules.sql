CREATE TABLE venue_document_rules (
    id BIGINT AUTO_INCREMENT PRIMARY KEY,
    user_id BINARY(16) NOT NULL,
    document_type ENUM('coi', 'venue_doc', 'other') NOT NULL,
    title VARCHAR(120) NOT NULL,
    due_days_before INT NOT NULL,
    required BOOLEAN NOT NULL,
    instructions TEXT,
    form_file_key BINARY(16),
    coi_requirements JSON,
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE,
    FOREIGN KEY (form_file_key) REFERENCES files (file_key)
) CHARACTER SET utf8mb4;
