//! The transaction of every write: idempotency before it, socket events and email after it.

use sqlx::{MySql, MySqlConnection, Transaction};
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode, is_unique_violation};
use crate::realtime::{Room, SocketCommand, SocketEvent};
use crate::state::AppState;
use crate::time::get_current_time;

/// The `Idempotency-Key` header of a request, scoped to its user.
#[derive(Clone)]
pub struct IdempotencyKey {
    pub user_id: Uuid,
    pub value: Vec<u8>,
}

pub struct WriteTransaction {
    transaction: Transaction<'static, MySql>,
    state: AppState,
    socket_commands: Vec<SocketCommand>,
    has_email: bool,
}

impl WriteTransaction {
    /// Fails with `AlreadyApplied` (204) if a committed transaction has used `idempotency_key`.
    pub async fn begin(
        state: &AppState,
        idempotency_key: Option<&IdempotencyKey>,
    ) -> ApiResult<Self> {
        let mut transaction = state.pool.begin().await?;
        if let Some(key) = idempotency_key {
            insert_idempotency_key(&mut transaction, key).await?;
        }
        Ok(Self {
            transaction,
            state: state.clone(),
            socket_commands: Vec::new(),
            has_email: false,
        })
    }

    pub fn connection(&mut self) -> &mut MySqlConnection {
        &mut self.transaction
    }

    pub fn emit_after_commit<Payload: SocketEvent>(&mut self, rooms: Vec<Room>, payload: &Payload) {
        let payload = serde_json::value::to_raw_value(payload).expect("payloads serialize to JSON");
        self.execute_after_commit(SocketCommand::Emit { rooms, name: Payload::NAME, payload });
    }

    pub fn execute_after_commit(&mut self, command: SocketCommand) {
        self.socket_commands.push(command);
    }

    pub fn signal_outbox_after_commit(&mut self) {
        self.has_email = true;
    }

    pub async fn commit(self) -> ApiResult<()> {
        self.transaction.commit().await?;

        for command in self.socket_commands {
            self.state.realtime.execute(command);
        }
        if self.has_email {
            self.state.outbox_signal.notify_waiters();
        }
        Ok(())
    }
}

async fn insert_idempotency_key(
    connection: &mut MySqlConnection,
    key: &IdempotencyKey,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "INSERT INTO idempotency_keys (user_id, idempotency_key, created_at) VALUES (?, ?, ?)",
        key.user_id,
        key.value,
        get_current_time(),
    )
    .execute(connection)
    .await;

    match result {
        Ok(_) => Ok(()),
        Err(error) if is_unique_violation(&error) => {
            Err(ApiError::new(ErrorCode::AlreadyApplied, "Idempotency-Key was already used"))
        }
        Err(error) => Err(error.into()),
    }
}
