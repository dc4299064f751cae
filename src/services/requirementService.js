/** @returns {Promise<{questions: import('./apiTypes').Question[], answers: import('./apiTypes').Answer[]}>} */
export async function fetchRequirements(http, {eventId}) {
  const [questions, answers] = await Promise.all([
    http.get(`/events/${eventId}/questions`),
    http.get(`/events/${eventId}/answers`),
  ]);
  return {questions, answers};
}

/** @param {{eventId: string, question: import('./apiTypes').NewQuestion}} parameters */
export function createQuestion(http, {eventId, question}) {
  return http.post(`/events/${eventId}/questions`, question);
}

export function updateQuestion(http, {eventId, questionId, patch}) {
  return http.patch(`/events/${eventId}/questions/${questionId}`, patch);
}

export function deleteQuestion(http, {eventId, questionId}) {
  return http.delete(`/events/${eventId}/questions/${questionId}`);
}

export function setAnswer(http, {eventId, questionId, value}) {
  return http.put(`/events/${eventId}/questions/${questionId}/answer`, {value});
}
