const DEFAULT_LIMIT = 10;
const MAX_LIMIT = 500;

/** A query that IGDB would turn down, with the status it would use. */
export class QueryError extends Error {
  constructor(status, title, cause) {
    super(title, { cause });
    this.status = status;
  }
}

function match(pattern, source) {
  const found = pattern.exec(source.trim());
  if (!found) throw new QueryError(400, 'Syntax Error', `Could not read '${source.trim()}'`);
  return found.slice(1);
}

const idOf = (value) => value?.id ?? value;
const idsOf = (value) => [value ?? []].flat().map(idOf);

const ORDERINGS = {
  '>': (a, b) => a > b,
  '>=': (a, b) => a >= b,
  '<': (a, b) => a < b,
  '<=': (a, b) => a <= b,
};

/** `(a,b)` is any of them, `[a,b]` all of them, and `{a,b}` or a bare value exactly them. */
function equalityTo(operand) {
  if (operand === 'null') return (value) => value === undefined;
  const [bracket, numbers] = match(/^([([{]?)(\d+(?:\s*,\s*\d+)*)[)\]}]?$/, operand);
  const wanted = numbers.split(',').map(Number);
  return (value) => {
    const held = idsOf(value);
    const found = wanted.filter((id) => held.includes(id)).length;
    if (bracket === '(') return found > 0;
    return found === wanted.length && (bracket === '[' || held.length === found);
  };
}

function parseCondition(source) {
  const [field, operator, operand] = match(/^(\w+)\s*(!=|>=|<=|=|>|<)\s*(.+)$/, source);
  if (operator in ORDERINGS) {
    const bound = Number(match(/^(-?\d+(?:\.\d+)?)$/, operand)[0]);
    const compare = ORDERINGS[operator];
    return (row) => compare(row[field], bound);
  }
  const equals = equalityTo(operand);
  return (row) => equals(row[field]) === (operator === '=');
}

/** `name,cover.width` becomes `{name: {}, cover: {width: {}}}`. */
function parseFields(source) {
  const tree = {};
  for (const field of source.split(',')) {
    const [path] = match(/^((?:\w+\.)*(?:\w+|\*))$/, field);
    path.split('.').reduce((branch, name) => (branch[name] ??= {}), tree);
  }
  return tree;
}

const CLAUSES = {
  fields: parseFields,
  where: (source) => source.split('&').map(parseCondition),
  sort: (source) => match(/^(\w+)\s+(asc|desc)$/, source),
  limit: (source) => Number(match(/^(\d+)$/, source)[0]),
  offset: (source) => Number(match(/^(\d+)$/, source)[0]),
};

/** Reads the part of IGDB's query language that Laurel uses. Anything else is a syntax error. */
export function parseQuery(body) {
  const query = { fields: {}, where: [], sort: ['id', 'asc'], limit: DEFAULT_LIMIT, offset: 0 };
  const clauses = body.split(';');
  if (clauses.pop().trim()) throw new QueryError(400, 'Syntax Error', 'Missing `;` at the end');
  for (const clause of clauses) {
    const [name, source] = match(/^(fields|where|sort|limit|offset)\s+(.+)$/s, clause);
    query[name] = CLAUSES[name](source);
  }
  if (query.limit > MAX_LIMIT) {
    throw new QueryError(403, 'Request Limit', `The maximum limit is ${MAX_LIMIT}`);
  }
  return query;
}

/** Empty fields are absent, and a relation is only its id unless the query expands it. */
function project(row, fields) {
  const shown = { id: row.id };
  for (const name of Object.keys('*' in fields ? row : fields)) {
    const value = row[name];
    if (value == null || value.length === 0) continue;
    const isExpanded = Object.keys(fields[name] ?? {}).length > 0;
    const show = (item) => (isExpanded ? project(item, fields[name]) : idOf(item));
    shown[name] = Array.isArray(value) ? value.map(show) : show(value);
  }
  return shown;
}

/** The first `most` rows that meet the query's conditions. */
export function matchingRows(rows, { where }, most = Infinity) {
  const found = [];
  for (const row of rows) {
    if (found.length >= most) break;
    if (where.every((holds) => holds(row))) found.push(row);
  }
  return found;
}

/** @param {object[]} rows in id order */
export function runQuery(rows, query) {
  const [field, direction] = query.sort;
  const end = query.offset + query.limit;
  const sign = direction === 'asc' ? 1 : -1;
  const isInOrder = field === 'id' && direction === 'asc';
  return matchingRows(rows, query, isInOrder ? end : Infinity)
    .sort((a, b) => sign * ((a[field] ?? 0) - (b[field] ?? 0)))
    .slice(query.offset, end)
    .map((row) => project(row, query.fields));
}
