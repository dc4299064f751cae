CREATE TABLE moments (
    id BINARY(16) PRIMARY KEY,
    event_id BINARY(16) NOT NULL,
    phase ENUM('booking', 'load_in', 'event', 'load_out') NOT NULL,
    starts_at DATETIME(6) NOT NULL,
    duration_min INT NOT NULL,
    title VARCHAR(120) NOT NULL,
    note VARCHAR(2000),
    sort_key DOUBLE NOT NULL,
    is_fixed BOOLEAN NOT NULL,
    -- Arrays of member ids: a moment is read, written and broadcast as one value.
    tagged_vendor_ids JSON NOT NULL,
    confirmed_vendor_ids JSON NOT NULL,
    previous_starts_at DATETIME(6),
    updated_at DATETIME(6) NOT NULL,
    updated_by BINARY(16) NOT NULL,
    FOREIGN KEY (event_id) REFERENCES events (id)
) CHARACTER SET utf8mb4;
