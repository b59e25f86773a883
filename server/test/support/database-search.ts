/** The tables in which any row holds the text. The job queue's are in the schema `pgboss`. */
export async function tablesHolding(backend, text, schemas = ["public", "pgboss"]) {
  const tables = await backend.db.rows(
    "select schemaname, tablename from pg_tables where schemaname = any ($1) order by 2",
    [schemas],
  );
  const holding = [];
  for (const { schemaname, tablename } of tables) {
    const search = `select from ${schemaname}."${tablename}" as t where strpos(t::text, $1) > 0`;
    if (await backend.db.run(search, [text])) holding.push(tablename);
  }
  return holding;
}
