CREATE TABLE users (
    id BINARY(16) PRIMARY KEY,
    email VARCHAR(254) COLLATE utf8mb4_bin NOT NULL UNIQUE,
    -- NULL until the user completes the profile.
    role ENUM('planner', 'venue', 'vendor'),
    name VARCHAR(120) NOT NULL DEFAULT '',
    company VARCHAR(120) NOT NULL DEFAULT '',
    trade ENUM('catering', 'av', 'photo', 'florist', 'rentals', 'music', 'other'),
    phone VARCHAR(40),
    message_emails_on BOOLEAN NOT NULL DEFAULT TRUE,
    timeline_emails_on BOOLEAN NOT NULL DEFAULT TRUE,
    messages_emailed_at DATETIME(6),
    created_at DATETIME(6) NOT NULL
) CHARACTER SET utf8mb4;
