//! Normalization of free text.

use itertools::Itertools;

/// Replaces each run of whitespace and control characters with one space.
pub fn collapse_whitespace(text: &str) -> String {
    text.split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .join(" ")
}

/// Splits `text` into lowercase words without punctuation.
pub fn split_words(text: &str) -> Vec<String> {
    text.split(|character: char| !character.is_alphanumeric())
        .filter(|word| !word.is_empty())
        .map(str::to_lowercase)
        .collect()
}
