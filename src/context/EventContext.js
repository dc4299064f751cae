import {createContext, useContext} from 'react';

export const EventContext = createContext({});

/** Returns `{event, eventId, isOrganizer, formatter}` for the event in the route's parameters. */
export function useEvent() {
  return useContext(EventContext);
}
