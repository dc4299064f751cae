//! Generation and hashing of tokens and codes.

use std::sync::Arc;

use argon2::{Algorithm, Argon2, Block, Params, Version};
use rand::distr::{Alphanumeric, SampleString};
use sha2::{Digest, Sha256};
use tokio::sync::Mutex;

use crate::error::{ApiError, ApiResult};

/// 40 alphanumeric characters hold 238 bits.
const TOKEN_LENGTH: usize = 40;
const INVITE_CODE_LENGTH: usize = 6;
/// Omits 0, O, 1, I and L, which look alike.
const INVITE_CODE_ALPHABET: &[u8] = b"23456789ABCDEFGHJKMNPQRSTUVWXYZ";

/// The OWASP-recommended Argon2id configuration with the least memory.
const ARGON2_MEMORY_KIB: u32 = 7 * 1024;
const ARGON2_ITERATION_COUNT: u32 = 5;

pub fn generate_token() -> String {
    Alphanumeric.sample_string(&mut rand::rng(), TOKEN_LENGTH)
}

pub fn hash_token(token: &str) -> Vec<u8> {
    Sha256::digest(token).to_vec()
}

pub fn generate_sign_in_code() -> String {
    format!("{:06}", rand::random_range(0..1_000_000))
}

pub fn generate_invite_code() -> String {
    (0..INVITE_CODE_LENGTH)
        .map(|_| rand::random_range(0..INVITE_CODE_ALPHABET.len()))
        .map(|index| char::from(INVITE_CODE_ALPHABET[index]))
        .collect()
}

/// Removes the spaces and hyphens of a pasted code and converts it to uppercase.
pub fn normalize_code(code: &str) -> String {
    code.replace(|character: char| !character.is_alphanumeric(), "").to_ascii_uppercase()
}

/// Hashes sign-in codes one at a time in one reused buffer, which bounds memory and CPU use.
#[derive(Default)]
pub struct CodeHasher {
    memory: Arc<Mutex<Vec<Block>>>,
}

impl CodeHasher {
    pub async fn hash_code(&self, code: String, salt: Vec<u8>) -> ApiResult<Vec<u8>> {
        let mut memory = self.memory.clone().lock_owned().await;
        let task = tokio::task::spawn_blocking(move || {
            let parameters = Params::new(ARGON2_MEMORY_KIB, ARGON2_ITERATION_COUNT, 1, None)?;
            memory.resize(parameters.block_count(), Block::default());

            let mut hash = vec![0; Params::DEFAULT_OUTPUT_LEN];
            Argon2::new(Algorithm::Argon2id, Version::V0x13, parameters)
                .hash_password_into_with_memory(code.as_bytes(), &salt, &mut hash, &mut *memory)?;
            Ok::<_, argon2::Error>(hash)
        });
        task.await?.map_err(ApiError::internal)
    }
}
