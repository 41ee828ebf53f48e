// A fault is chosen on the login page and spoils only that sign-in, so tests can run side by side.

export const COMMON_FAULTS = {
  provider_error: 'Answer with an error',
  wrong_state: 'Return another state',
  wrong_code: 'Return a code that was never issued',
  wrong_callback_issuer: 'Name another issuer on the way back',
  outage: 'Fail the code exchange with a 503',
};

export const ID_TOKEN_FAULTS = {
  wrong_audience: 'ID token for another app',
  wrong_issuer: 'ID token from another issuer',
  wrong_signature: 'ID token signed with another key',
  unsigned: 'ID token with no signature',
  wrong_nonce: 'ID token with another nonce',
  no_nonce: 'ID token with no nonce',
  expired: 'ID token that has expired',
  no_id_token: 'No ID token',
};

export const GITHUB_ERRORS = {
  bad_verification_code: 'A 200 that says the code is bad',
  incorrect_client_credentials: 'A 200 that says the secret is wrong',
  redirect_uri_mismatch: 'A 200 that says the return address is wrong',
  unverified_user_email: 'A 200 that says the email is unverified',
};
