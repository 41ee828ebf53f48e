const ACCOUNT_TABLES = {
  sessions(table) {
    table.binary('token_hash').primary();
    table.timestamp('last_used_at').notNullable();
    table.index('uid');
  },
  events(table) {
    table.uuid('id').notNullable();
    table.integer('revision').notNullable();
    table.jsonb('body').notNullable();
    table.text('ignored_because');
    table.primary(['uid', 'id']);
  },
  duels(table) {
    table.uuid('id').notNullable();
    table.integer('revision').notNullable();
    table.smallint('match').notNullable();
    table.integer('a_id').notNullable();
    table.integer('b_id').notNullable();
    table.integer('winner_id').notNullable();
    table.text('origin').notNullable();
    table.timestamp('at').notNullable();
    table.double('elo_change').notNullable();
    table.boolean('undone').notNullable();
    table.primary(['uid', 'id']);
  },
  collection_entries(table) {
    table.integer('game_id').notNullable().references('games.id');
    table.double('elo').notNullable();
    table.integer('duels').notNullable();
    table.text('state').notNullable();
    table.integer('serial').notNullable();
    table.timestamp('added_at').notNullable();
    table.text('source').notNullable();
    table.uuid('rec_id');
    table.jsonb('opening');
    table.primary(['uid', 'game_id']);
  },
  pairs_seen(table) {
    table.integer('winner_id').notNullable();
    table.integer('loser_id').notNullable();
    table.integer('count').notNullable();
    table.primary(['uid', 'winner_id', 'loser_id']);
  },
  waiting_items(table) {
    table.integer('game_id').notNullable().references('games.id');
    table.timestamp('added_at').notNullable();
    table.primary(['uid', 'game_id']);
  },
  unplayed_games(table) {
    table.integer('game_id').notNullable().references('games.id');
    table.primary(['uid', 'game_id']);
  },
  rank_snapshots(table) {
    table.specificType('game_ids', 'integer[]').notNullable();
    table.timestamp('taken_at').notNullable();
    table.primary(['uid']);
  },
  widget_queues(table) {
    table.jsonb('pairs').notNullable();
    table.primary(['uid']);
  },
  recommendations(table, knex) {
    table.uuid('id').notNullable().defaultTo(knex.fn.uuid());
    table.integer('game_id').notNullable().references('games.id');
    table.jsonb('reason').notNullable();
    table.text('state').notNullable().defaultTo('new');
    table.timestamp('created_at').notNullable().defaultTo(knex.fn.now());
    table.primary(['uid', 'id']);
    table.unique(['uid', 'game_id']);
  },
};

export async function up(knex) {
  await knex.schema.createTable('accounts', (table) => {
    table.uuid('uid').primary().defaultTo(knex.fn.uuid());
    table.text('provider').notNullable();
    table.text('locale').notNullable().defaultTo('en');
    table.text('accent').notNullable().defaultTo('a1');
    table.specificType('platform_ids', 'integer[]').notNullable().defaultTo('{}');
    table.boolean('weekly_duel').notNullable().defaultTo(false);
    table.integer('revision').notNullable().defaultTo(0);
    table.integer('duel_count').notNullable().defaultTo(0);
    table.integer('added_count').notNullable().defaultTo(0);
    table.json('undoable').notNullable().defaultTo('[]');
    table.timestamp('created_at').notNullable().defaultTo(knex.fn.now());
  });
  // Every duel rewrites `undoable`, about 3 kB. Above the default target it would be compressed.
  await knex.raw('alter table accounts set (toast_tuple_target = 8160)');

  for (const [name, addColumns] of Object.entries(ACCOUNT_TABLES)) {
    await knex.schema.createTable(name, (table) => {
      table.uuid('uid').notNullable().references('accounts.uid').onDelete('CASCADE');
      addColumns(table, knex);
    });
  }
}

export async function down(knex) {
  for (const name of [...Object.keys(ACCOUNT_TABLES), 'accounts']) {
    await knex.schema.dropTable(name);
  }
}
