import {createSelector, createSlice} from '@reduxjs/toolkit';
import {applyQueuedWrites} from './eventCache';
import {selectQueuedWrites} from './writeQueueSlice';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    notificationPreferences: {
      messages: true,
      timeline: true,
      documents: true,
      briefs: true,
      upcoming: true,
    },
    venueRules: null,
  },
  reducers: {
    setNotificationPreference(state, {payload: {category, isEnabled}}) {
      state.notificationPreferences[category] = isEnabled;
    },
    setVenueRules(state, {payload: venueRules}) {
      state.venueRules = venueRules;
    },
  },
});

export const {setNotificationPreference, setVenueRules} = settingsSlice.actions;

export const selectNotificationPreferences = state => state.settings.notificationPreferences;

export const selectVenueRules = createSelector(
  [state => state.settings.venueRules, selectQueuedWrites],
  (venueRules, writes) =>
    applyQueuedWrites(venueRules, writes, {saveVenueRules: (_, {rules}) => rules}),
);
