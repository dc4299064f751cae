CREATE TABLE briefs (
    id BINARY(16) PRIMARY KEY,
    event_id BINARY(16) NOT NULL,
    vendor_id BINARY(16) NOT NULL,
    version INT NOT NULL,
    -- Serialized JSON. No query reads inside it, and the JSON type would convert it on every read.
    body MEDIUMTEXT NOT NULL,
    created_at DATETIME(6) NOT NULL,
    sent_at DATETIME(6),
    UNIQUE (event_id, vendor_id, version),
    FOREIGN KEY (event_id) REFERENCES events (id),
    FOREIGN KEY (vendor_id) REFERENCES members (id)
) CHARACTER SET utf8mb4;
