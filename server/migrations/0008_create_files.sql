CREATE TABLE files (
    file_key BINARY(16) PRIMARY KEY,
    owner_user_id BINARY(16),
    -- Set for an upload through a vendor link.
    owner_member_id BINARY(16),
    file_name VARCHAR(255) NOT NULL,
    mime VARCHAR(32) NOT NULL,
    size_bytes INT NOT NULL,
    -- The cleanup job deletes the file after this time unless a row references it.
    retained_until DATETIME(6) NOT NULL,
    FOREIGN KEY (owner_user_id) REFERENCES users (id),
    FOREIGN KEY (owner_member_id) REFERENCES members (id)
) CHARACTER SET utf8mb4;
