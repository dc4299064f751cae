export function requestSignInCode(http, email) {
  return http.post('/auth/code', {email});
}

/** @returns {Promise<import('./apiTypes').SignInResponse>} */
export function verifySignInCode(http, email, code) {
  return http.post('/auth/verify', {email, code});
}

export function deleteSession(http) {
  return http.delete('/auth/session');
}

/** @returns {Promise<import('./apiTypes').User>} */
export function fetchProfile(http) {
  return http.get('/me');
}

/** @param {{patch: import('./apiTypes').ProfilePatch}} parameters */
export function updateProfile(http, {patch}) {
  return http.patch('/me', patch);
}

export function deleteAccount(http) {
  return http.delete('/me');
}

/** @returns {Promise<import('./apiTypes').VenueRules>} */
export function fetchVenueRules(http) {
  return http.get('/me/venue-rules');
}

/** `fileKey`, if set, is the blank form of the rule at `ruleIndex`. */
export function saveVenueRules(http, {rules, ruleIndex, fileKey}) {
  const documentRules = rules.documentRules.map((rule, index) =>
    fileKey && index === ruleIndex ? {...rule, formFileKey: fileKey} : rule,
  );
  return http.put('/me/venue-rules', {...rules, documentRules});
}
