export async function up(db) {
  await db.raw(`
    -- One row for each name of each game; position 0 is its main name. The few rated games have a
    -- partition to themselves, so that even a very common word can be sorted by prominence there.
    create table search_names (
      game_id integer not null,
      position smallint not null,
      rated boolean not null,
      prominence real not null,
      year smallint,
      name text not null,
      key text collate "C" not null,
      parts text not null,
      terms tsvector not null,
      primary key (game_id, position, rated)
    ) partition by list (rated);
    create table search_names_rated partition of search_names for values in (true);
    create table search_names_unrated partition of search_names for values in (false);

    create index on search_names (key, prominence desc);
    create index on search_names using gin (terms);

    -- Two words one typo apart become equal once each has lost at most one letter.
    create function search_word_variants(word text) returns text[]
      language sql immutable strict parallel safe cost 1000
      as 'select array(select overlay(word placing '''' from at for 1)
                       from generate_series(1, length(word) + 1) at)';

    -- The low fillfactor lets a count be updated in place, without touching the indexes.
    create table search_words (
      word text collate "C" primary key,
      uses integer not null
    ) with (fillfactor = 60);
    create index on search_words using gin (search_word_variants(word));
  `);
}

export async function down(db) {
  await db.raw('drop table search_words, search_names; drop function search_word_variants');
}
