export async function up(db) {
  await db.schema.createTable('games', (table) => {
    const list = (name, type) => table.specificType(name, type).notNullable().defaultTo('{}');
    const namedList = (name) => table.jsonb(name).notNullable().defaultTo('[]');

    table.integer('id').primary();
    table.text('name').notNullable();
    table.text('cover_image_id').index();
    table.integer('cover_width');
    table.integer('cover_height');
    table.text('cover_color');
    table.integer('year');
    list('platform_ids', 'integer[]');
    list('genre_ids', 'integer[]');
    list('theme_ids', 'integer[]');
    table.double('rating');
    table.integer('rating_count').notNullable().defaultTo(0);
    table.integer('game_type');
    table.integer('parent_id');
    table.integer('version_parent_id');
    namedList('series');
    namedList('franchises');
    namedList('studios');
    list('alternative_names', 'text[]');
    // A game may sit in somebody's ranking, so it is hidden rather than deleted.
    table.boolean('hidden').notNullable().defaultTo(false);
    table.timestamp('fetched_at').notNullable().defaultTo(db.fn.now());
  });
  await db.raw('create index games_rated on games (rating_count desc) where rating_count > 0');

  await db.schema.createTable('platforms', (table) => {
    table.integer('id').primary();
    table.text('name').notNullable();
    table.text('short_name').notNullable();
    table.text('maker').notNullable();
    table.integer('games').notNullable().defaultTo(0);
  });

  await db.schema.createTable('top_pool', (table) => {
    table.integer('game_id').primary().references('games.id');
    table.integer('rank').notNullable();
    table.integer('starter_rank').notNullable();
  });

  await db.schema.createTable('catalogue_sync', (table) => {
    table.boolean('singleton').primary().defaultTo(true);
    table.check('singleton');
    table.text('stage');
    table.integer('cursor').notNullable().defaultTo(0);
    table.timestamp('started_at');
    table.timestamp('synced_to');
    table.timestamp('fully_synced_to');
  });
  await db('catalogue_sync').insert({ singleton: true });
}

export async function down(db) {
  for (const table of ['catalogue_sync', 'top_pool', 'platforms', 'games']) {
    await db.schema.dropTable(table);
  }
}
