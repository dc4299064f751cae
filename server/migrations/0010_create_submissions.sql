CREATE TABLE submissions (
    id BINARY(16) NOT NULL UNIQUE,
    event_id BINARY(16) NOT NULL,
    request_id BINARY(16) NOT NULL,
    vendor_id BINARY(16) NOT NULL,
    file_key BINARY(16),
    expires_on DATE,
    -- The status "expired" is computed from expires_on.
    status ENUM('missing', 'submitted', 'approved', 'rejected') NOT NULL DEFAULT 'missing',
    reject_reason VARCHAR(2000),
    auto_reminded_at DATETIME(6),
    manually_reminded_at DATETIME(6),
    is_renewal_emailed BOOLEAN NOT NULL DEFAULT FALSE,
    updated_at DATETIME(6) NOT NULL,
    -- Clusters the rows of one event, which are read together.
    PRIMARY KEY (event_id, id),
    UNIQUE (request_id, vendor_id),
    INDEX compliance (request_id, status, expires_on),
    FOREIGN KEY (request_id) REFERENCES document_requests (id) ON DELETE CASCADE,
    FOREIGN KEY (vendor_id) REFERENCES members (id),
    FOREIGN KEY (file_key) REFERENCES files (file_key)
) CHARACTER SET utf8mb4;
