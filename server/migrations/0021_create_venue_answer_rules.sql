CREATE TABLE venue_answer_rules (
    user_id BINARY(16) NOT NULL,
    question_key ENUM('meals', 'wifi', 'parking', 'load_in') NOT NULL,
    value VARCHAR(2000) NOT NULL,
    PRIMARY KEY (user_id, question_key),
    FOREIGN KEY (user_id) REFERENCES users (id) ON DELETE CASCADE
) CHARACTER SET utf8mb4;
