CREATE TABLE questions (
    id BINARY(16) PRIMARY KEY,
    sort_index BIGINT NOT NULL AUTO_INCREMENT UNIQUE,
    event_id BINARY(16) NOT NULL,
    -- NULL for a question to all trades.
    trade ENUM('catering', 'av', 'photo', 'florist', 'rentals', 'music', 'other'),
    question_key ENUM('meals', 'wifi', 'parking', 'load_in', 'custom') NOT NULL,
    label VARCHAR(120) NOT NULL,
    answer_type ENUM('number', 'boolean', 'text', 'time_range') NOT NULL,
    FOREIGN KEY (event_id) REFERENCES events (id)
) CHARACTER SET utf8mb4;
