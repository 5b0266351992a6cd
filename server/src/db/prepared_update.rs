use diesel::expression::{AppearsOnTable, Expression};
use diesel::pg::Pg;
use diesel::prelude::*;
use diesel::query_builder::{AstPass, Query, QueryFragment, QueryId};

/// `UPDATE … SET … WHERE … RETURNING …` that each connection prepares once. Diesel never caches a
/// `diesel::update`, so PostgreSQL would parse and plan it for every request.
pub struct PreparedUpdate<Target, Changeset, Predicate, Returning> {
    pub table: Target,
    /// The result of `AsChangeset::as_changeset`.
    pub changeset: Changeset,
    pub predicate: Predicate,
    pub returning: Returning,
}

impl<Target, Changeset, Predicate, Returning> QueryFragment<Pg>
    for PreparedUpdate<Target, Changeset, Predicate, Returning>
where
    Target: Table + QueryFragment<Pg>,
    Changeset: QueryFragment<Pg>,
    Predicate: AppearsOnTable<Target> + QueryFragment<Pg>,
    Returning: AppearsOnTable<Target> + QueryFragment<Pg>,
{
    fn walk_ast<'a>(&'a self, mut pass: AstPass<'_, 'a, Pg>) -> QueryResult<()> {
        pass.push_sql("UPDATE ");
        self.table.walk_ast(pass.reborrow())?;
        pass.push_sql(" SET ");
        self.changeset.walk_ast(pass.reborrow())?;
        pass.push_sql(" WHERE ");
        self.predicate.walk_ast(pass.reborrow())?;
        pass.push_sql(" RETURNING ");
        self.returning.walk_ast(pass)
    }
}

/// Without a static id, Diesel's statement cache uses the SQL text as the key.
impl<Target, Changeset, Predicate, Returning> QueryId
    for PreparedUpdate<Target, Changeset, Predicate, Returning>
{
    type QueryId = ();
    const HAS_STATIC_QUERY_ID: bool = false;
}

impl<Target, Changeset, Predicate, Returning: Expression> Query
    for PreparedUpdate<Target, Changeset, Predicate, Returning>
{
    type SqlType = Returning::SqlType;
}

impl<Target, Changeset, Predicate, Returning> RunQueryDsl<PgConnection>
    for PreparedUpdate<Target, Changeset, Predicate, Returning>
{
}
