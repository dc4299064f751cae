/** Actions that several slices handle. */
import {createAction} from '@reduxjs/toolkit';

/** Replaces the list of events. The data of an event that is not in the list is erased. */
export const setEvents = createAction('shared/setEvents');

/** Resets every slice, except those in the payload, which take the given values. */
export const resetState = createAction('shared/resetState');
