import {createSelector} from '@reduxjs/toolkit';
import {needsReview, needsUpload} from '../utils/documents';
import {needsConfirmation} from '../utils/moments';
import {selectSubmissions} from './documentsSlice';
import {selectEvent} from './eventsSlice';
import {selectCurrentMembers} from './membersSlice';
import {selectThreads} from './messagesSlice';
import {selectAnswers, selectQuestions} from './requirementsSlice';
import {selectMoments} from './timelineSlice';

/** Selects, for each tab of an event, the number of items on which the user has to act. */
export const selectAttentionCounts = createSelector(
  [
    selectEvent,
    selectMoments,
    selectSubmissions,
    selectQuestions,
    selectAnswers,
    selectThreads,
    selectCurrentMembers,
  ],
  (event, moments = [], submissions = [], questions = [], answers = [], threads, members) => {
    const isVendor = event?.role === 'vendor';
    const isUnanswered = question => !answers.some(answer => answer.questionId === question.id);
    return {
      Timeline: moments.filter(moment => needsConfirmation(moment, event?.memberId)).length,
      Documents: submissions.filter(isVendor ? needsUpload : needsReview).length,
      Briefs: isVendor ? questions.filter(isUnanswered).length : 0,
      Messages:
        threads?.reduce((total, thread) => total + thread.unreadCount, 0) ?? event?.unreadCount,
      People: members.filter(member => !isVendor && member.isEmailRejected).length,
    };
  },
);
