CREATE TABLE sign_in_codes (
    email VARCHAR(254) COLLATE utf8mb4_bin PRIMARY KEY,
    salt VARBINARY(16) NOT NULL,
    code_hash VARBINARY(32) NOT NULL,
    attempt_count INT NOT NULL DEFAULT 0,
    expires_at DATETIME(6) NOT NULL
) CHARACTER SET utf8mb4;
