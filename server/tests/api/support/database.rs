use diesel::connection::SimpleConnection;
use diesel::dsl::sql;
use diesel::prelude::*;
use diesel::sql_types::{BigInt, Text};
use url::Url;
use uuid::Uuid;

const DEFAULT_DATABASE_URL: &str = "postgres://127.0.0.1:5432";

/// An empty database on the PostgreSQL of `DATABASE_URL`, removed on drop.
pub struct TestDatabase {
    pub url: Url,
    name: String,
}

impl TestDatabase {
    pub fn create() -> Self {
        let name = format!("sixfold_test_{}", Uuid::new_v4().simple());
        execute_maintenance_sql(&format!("CREATE DATABASE {name}"));
        Self {
            url: build_url(&name),
            name,
        }
    }

    pub fn execute(&self, statement: &str) {
        open_connection(&self.url).batch_execute(statement).unwrap();
    }

    /// `from_clause` is a table, optionally with a `WHERE` clause.
    pub fn count_rows(&self, from_clause: &str) -> i64 {
        diesel::select(sql::<BigInt>(&format!("count(*) FROM {from_clause}")))
            .get_result(&mut open_connection(&self.url))
            .unwrap()
    }

    /// Returns all rows of `table`, with printable bytes as characters.
    pub fn dump_table(&self, table: &str) -> String {
        let mut connection = open_connection(&self.url);
        connection
            .batch_execute("SET bytea_output = escape")
            .unwrap();
        diesel::select(sql::<Text>(&format!(
            "string_agg({table}::text, ' ') FROM {table}"
        )))
        .get_result(&mut connection)
        .unwrap()
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        execute_maintenance_sql(&format!("DROP DATABASE {} WITH (FORCE)", self.name));
    }
}

fn build_url(database_name: &str) -> Url {
    let base_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_DATABASE_URL.to_owned());
    let mut url = Url::parse(&base_url).unwrap();
    url.set_path(database_name);
    url
}

fn open_connection(url: &Url) -> PgConnection {
    PgConnection::establish(url.as_str()).expect("PostgreSQL must be running at DATABASE_URL")
}

fn execute_maintenance_sql(statement: &str) {
    open_connection(&build_url("postgres"))
        .batch_execute(statement)
        .unwrap();
}
