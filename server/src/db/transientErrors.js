const TRANSIENT_SQLSTATE_PREFIXES = [
  '08', // connection_exception
  '25006', // read_only_sql_transaction, as during a failover
  '25P03', // idle_in_transaction_session_timeout
  '40', // transaction_rollback, which includes deadlocks
  '53', // insufficient_resources
  '55000', // object_not_in_prerequisite_state: the database accepts no connections
  '55P03', // lock_not_available
  '57', // operator_intervention: a cancelled query or a shutdown
];
const NETWORK_ERROR_CODE = /^E(CONN|PIPE|TIMEDOUT|HOST|NET|NOTFOUND|AI_AGAIN)/;
// pg and Knex's pool throw these without a `code`.
const DRIVER_ERROR_MESSAGE = /connection (terminated|error|ended)|timeout (acquiring|expired)/i;

/** Whether a database error is temporary, so that a retry of the same request can succeed. */
export function isTransientError({ code = '', severity, syscall, message }) {
  if (severity) return TRANSIENT_SQLSTATE_PREFIXES.some((prefix) => code.startsWith(prefix));
  return (
    syscall === 'connect' || NETWORK_ERROR_CODE.test(code) || DRIVER_ERROR_MESSAGE.test(message)
  );
}
