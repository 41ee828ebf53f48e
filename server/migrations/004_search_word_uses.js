export async function up(db) {
  await db.raw(`
    -- The spare room lets a count change in place, without touching the indexes.
    alter table search_words add column uses integer not null default 0, set (fillfactor = 60);

    update search_words set uses = counted.ndoc
    from ts_stat('select terms from search_names') as counted
    where counted.word = search_words.word;
  `);
}

export async function down(db) {
  await db.raw('alter table search_words drop column uses, reset (fillfactor)');
}
