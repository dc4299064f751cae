//! The connection pool, migrations and multi-row statements.
//!
//! Bind an instant that comes from a request with `naive_utc()`. SQLx sends a `DateTime<Utc>` as
//! `TIMESTAMP`, which MariaDB 10.11 converts to NULL after January 2038.

use std::time::Duration;

use sqlx::mysql::{MySqlConnectOptions, MySqlPoolOptions};
use sqlx::query_builder::Separated;
use sqlx::{Connection, Executor, MySql, MySqlConnection, MySqlPool, QueryBuilder, Transaction};
use uuid::Uuid;

pub static MIGRATOR: sqlx::migrate::Migrator = sqlx::migrate!();

const MAX_CONNECTION_COUNT: u32 = 24;
/// Shorter than the app's 15 s request timeout, so that the app receives the 503.
const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(5);
const PING_AFTER_IDLE: Duration = Duration::from_secs(1);
const STATEMENT_CACHE_CAPACITY: usize = 256;
/// Keeps a statement below MySQL's limit of 65,535 placeholders.
const MAX_ROWS_PER_STATEMENT: usize = 4000;

pub async fn create_pool(options: MySqlConnectOptions) -> sqlx::Result<MySqlPool> {
    // A direct connection reports the cause of a failure; the pool reports only its timeout.
    MySqlConnection::connect_with(&options).await?.close().await?;

    MySqlPoolOptions::new()
        .max_connections(MAX_CONNECTION_COUNT)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > PING_AFTER_IDLE {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .after_connect(|connection, _| {
            Box::pin(async move {
                // The gap locks of REPEATABLE READ deadlock concurrent inserts.
                connection
                    .execute("SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED")
                    .await?;
                Ok(())
            })
        })
        .connect_with(options.statement_cache_capacity(STATEMENT_CACHE_CAPACITY))
        .await
}

/// Opens a read-only transaction whose queries all see one snapshot.
pub async fn begin_snapshot(pool: &MySqlPool) -> sqlx::Result<Transaction<'static, MySql>> {
    pool.begin_with("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ; START TRANSACTION READ ONLY")
        .await
}

/// Executes `statement`, with `{values}` expanded to a `VALUES` clause that holds all `rows`.
pub async fn insert_rows<Row: Sync>(
    connection: &mut MySqlConnection,
    statement: &str,
    rows: &[Row],
    bind_row: impl Fn(&mut Separated<'_, MySql, &'static str>, &Row),
) -> sqlx::Result<()> {
    let (prefix, suffix) = statement.split_once("{values}").expect("statement contains {values}");
    for chunk in rows.chunks(MAX_ROWS_PER_STATEMENT) {
        QueryBuilder::new(prefix)
            .push_values(chunk, |mut values, row| bind_row(&mut values, row))
            .push(suffix)
            .build()
            // Each row count is a distinct statement; caching them all would evict the others.
            .persistent(chunk.len() == 1)
            .execute(&mut *connection)
            .await?;
    }
    Ok(())
}

/// Appends `ids` to `statement`, which ends with `IN`, and executes it.
pub async fn execute_for_ids(
    connection: &mut MySqlConnection,
    mut statement: QueryBuilder<MySql>,
    ids: &[Uuid],
) -> sqlx::Result<()> {
    if ids.is_empty() {
        return Ok(());
    }
    let mut list = statement.push(" (").separated(", ");
    for id in ids {
        list.push_bind(id);
    }
    statement.push(")").build().persistent(false).execute(connection).await?;
    Ok(())
}
