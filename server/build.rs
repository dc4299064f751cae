fn main() {
    // Without this, a `DATABASE_URL` in the environment makes the query macros ignore `.sqlx/`.
    println!("cargo:rerun-if-env-changed=SQLX_OFFLINE");
    if std::env::var_os("SQLX_OFFLINE").is_none() {
        println!("cargo:rustc-env=SQLX_OFFLINE=true");
    }

    // `sqlx::migrate!` does not detect a new migration file by itself.
    println!("cargo:rerun-if-changed=migrations");
    minijinja_embed::embed_templates!("templates", &[".html", ".txt", ".jinja", ".css"]);
}
