export async function up(db) {
  const account = (table, name) =>
    table.uuid(name).notNullable().references('accounts.uid').onDelete('CASCADE');
  const expiry = (table) => table.timestamp('expires_at').notNullable();

  await db.schema.createTable('identities', (table) => {
    table.text('provider');
    table.text('subject');
    account(table, 'uid').unique();
    table.text('name');
    table.text('refresh_token');
    table.primary(['provider', 'subject']);
  });

  await db.schema.createTable('sign_in_steps', (table) => {
    table.binary('secret_hash').primary();
    table.text('kind').notNullable();
    table.json('details').notNullable();
    expiry(table);
  });

  await db.schema.createTable('merge_offers', (table) => {
    account(table, 'uid').primary();
    account(table, 'target_uid').index();
    expiry(table);
  });

  await db.schema.createTable('pending_revocations', (table) => {
    table.increments('id');
    table.text('provider').notNullable();
    table.text('refresh_token').notNullable();
    expiry(table);
  });
}

export async function down(db) {
  for (const table of ['pending_revocations', 'merge_offers', 'sign_in_steps', 'identities']) {
    await db.schema.dropTable(table);
  }
}
