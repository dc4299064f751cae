import {removeById} from '../utils/collections';
import {
  addPendingItems,
  createEventCacheSlice,
  createOverlaySelector,
  patchPendingItems,
} from './eventCache';

/** The `vendorId` of a venue answer. */
export const VENUE_RESPONDENT = 'venue';

export const requirementsSlice = createEventCacheSlice('requirements');

export const {setData: setRequirements} = requirementsSlice.actions;

export const selectQuestions = createOverlaySelector(
  (state, eventId) => state.requirements[eventId]?.questions,
  {
    createQuestion: (questions, {question}) => addPendingItems(questions, [question]),
    updateQuestion: (questions, {questionId, patch}) =>
      patchPendingItems(questions, [{...patch, id: questionId}]),
    deleteQuestion: (questions, {questionId}) => removeById(questions, questionId),
  },
);

export const selectAnswers = createOverlaySelector(
  (state, eventId) => state.requirements[eventId]?.answers,
  {
    setAnswer(answers, {id, questionId, vendorId, value}) {
      const otherAnswers = answers.filter(
        answer => answer.questionId !== questionId || answer.vendorId !== vendorId,
      );
      return value === ''
        ? otherAnswers
        : addPendingItems(otherAnswers, [{id, questionId, vendorId, value}]);
    },
  },
);
