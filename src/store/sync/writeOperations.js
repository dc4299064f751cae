/**
 * How each type of queued write is sent. After it succeeds, `applyResult` stores the response;
 * without that function, or without a response, `resources` are refetched.
 *
 * The type names and their parameters are a stored format.
 */
import {saveVenueRules, updateProfile} from '../../services/accountService';
import {
  createRequest,
  deleteRequest,
  reviewSubmission,
  submitDocument,
  updateRequest,
} from '../../services/documentService';
import {createEvent, updateEvent} from '../../services/eventService';
import {setArrival} from '../../services/memberService';
import {markRead, sendMessage} from '../../services/messageService';
import {
  createQuestion,
  deleteQuestion,
  setAnswer,
  updateQuestion,
} from '../../services/requirementService';
import {
  confirmMoments,
  createMoments,
  deleteMoment,
  moveMoments,
  updateMoment,
} from '../../services/timelineService';
import {applyNewMessage, applyReadPosition, applyTimelineChange} from './liveUpdates';

const TIMELINE = {resources: ['timeline'], applyResult: applyTimelineChange};
const DOCUMENTS = {resources: ['documents', 'event']};
const REQUIREMENTS = {resources: ['requirements']};

export const WRITE_OPERATIONS = {
  updateProfile: {send: updateProfile, resources: ['profile']},
  saveVenueRules: {send: saveVenueRules, resources: ['venueRules']},
  createEvent: {send: createEvent, resources: ['event']},
  updateEvent: {send: updateEvent, resources: ['event']},
  setArrival: {send: setArrival, resources: ['members']},
  createRequest: {send: createRequest, ...DOCUMENTS},
  updateRequest: {send: updateRequest, ...DOCUMENTS},
  deleteRequest: {send: deleteRequest, ...DOCUMENTS},
  submitDocument: {send: submitDocument, ...DOCUMENTS},
  reviewSubmission: {send: reviewSubmission, ...DOCUMENTS},
  createMoments: {send: createMoments, ...TIMELINE},
  updateMoment: {send: updateMoment, ...TIMELINE},
  moveMoments: {send: moveMoments, ...TIMELINE},
  deleteMoment: {send: deleteMoment, ...TIMELINE},
  confirmMoments: {send: confirmMoments, ...TIMELINE},
  createQuestion: {send: createQuestion, ...REQUIREMENTS},
  updateQuestion: {send: updateQuestion, ...REQUIREMENTS},
  deleteQuestion: {send: deleteQuestion, ...REQUIREMENTS},
  setAnswer: {send: setAnswer, ...REQUIREMENTS},
  sendMessage: {
    send: sendMessage,
    usesSocket: true,
    resources: ['conversations'],
    applyResult: applyNewMessage,
  },
  markRead: {send: markRead, resources: ['conversations'], applyResult: applyReadPosition},
};
