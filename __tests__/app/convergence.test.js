/** A seeded property test of the store, the write queue and the synchronizer under faults. */
import {setTimeout as sleep} from 'node:timers/promises';
import {waitFor} from '@testing-library/react-native';
import fc from 'fast-check';
import {createStore} from '../../src/store/createStore';
import {synchronizeNow} from '../../src/store/requestActions';
import {closeConnection, restoreSession} from '../../src/store/sessionActions';
import {enqueueWrites} from '../../src/store/writeActions';
import {addMember, createAccount, createEvent, createMoment} from '../support/fixtures';
import {createTestDevice} from '../support/testDevice';
import {TestPhone} from '../support/TestPhone';

/** A planner's app, which has a faulty network, and a colleague who edits the same moment. */
class Simulation {
  writtenTitles = [];
  sentTexts = [];

  async start(colleagueAccount) {
    this.colleague = await createEvent({}, colleagueAccount);
    this.planner = await addMember(this.colleague, 'Paula', 'planner');
    this.eventId = this.planner.event.id;
    this.momentId = (await createMoment(this.colleague)).id;
    ({device: this.device, proxy: this.proxy} = await TestPhone.create(this.planner.account));
    await this.restartApp();
    return this;
  }

  /** Copies the storage, so that a delayed save of the killed process has no effect. */
  async restartApp() {
    this.store?.dispatch(closeConnection());
    const {storage} = createTestDevice();
    this.device.storage.entries.forEach((value, key) => storage.entries.set(key, value));
    this.device = {...this.device, storage};
    this.store = createStore({device: this.device, apiUrl: this.proxy.url});
    await this.store.dispatch(restoreSession());
  }

  editMoment(title) {
    this.writtenTitles.push(title);
    return this.store.dispatch(
      enqueueWrites({
        type: 'updateMoment',
        eventId: this.eventId,
        momentId: this.momentId,
        patch: {title},
      }),
    );
  }

  sendMessage(text) {
    this.sentTexts.push(text);
    const recipientMemberId = this.colleague.id;
    return this.store.dispatch(
      enqueueWrites({
        type: 'sendMessage',
        eventId: this.eventId,
        threadKey: recipientMemberId,
        fields: {text, recipientMemberId},
      }),
    );
  }

  receiveEdit(note) {
    return this.colleague.patch(`/moments/${this.momentId}`, {note});
  }

  receiveMessage(text) {
    return this.colleague.sendMessage({recipientMemberId: this.planner.id, text});
  }

  /** The server applies each write, but its response or acknowledgement never arrives. */
  loseResponses() {
    this.proxy.filterResponse = chunk =>
      /^HTTP\/1.1 20|\[{"message"/.test(chunk) ? 'disconnect' : 'forward';
  }

  dropSocketEvents() {
    const isOnlyEvents = chunk => /42\["(moment|message):/.test(chunk) && !/43\d+\[/.test(chunk);
    this.proxy.filterResponse = chunk => (isOnlyEvents(chunk) ? 'drop' : 'forward');
  }

  disconnect() {
    this.proxy.setReachable(false);
  }

  restoreNetwork() {
    this.proxy.filterResponse = () => 'forward';
    this.proxy.setReachable(true);
    this.store.dispatch(synchronizeNow());
  }

  async expectConvergence() {
    const {planner, eventId} = this;
    const conversations = await planner.get('/conversations');
    const messages = conversations[1]
      ? await planner.get(`/conversations/${conversations[1].id}/messages`)
      : [];
    const ownChanges = (await planner.get('/moment-changes'))
      .filter(change => change.changedBy === planner.id)
      .reverse();
    const timeline = await planner.get('/moments');
    const state = this.store.getState();

    expect(state.writeQueue).toEqual([]);
    expect(ownChanges.map(change => change.after.title)).toEqual(this.writtenTitles);
    expect(
      messages.filter(message => message.senderId === planner.id).map(message => message.text),
    ).toEqual(this.sentTexts);
    // A replayed edit would add a revision without a history entry.
    expect(await planner.get('/moment-changes')).toHaveLength(timeline.revision);
    expect(state.timeline[eventId]).toEqual(timeline);
    expect(state.messages[eventId].conversations).toEqual(conversations);
    expect(messages).toMatchObject(
      Object.values(state.messages[eventId].messagesByConversationId).flat(),
    );
  }
}

const stepArbitrary = fc.record({
  method: fc.constantFrom(
    'editMoment',
    'sendMessage',
    'receiveEdit',
    'receiveMessage',
    'loseResponses',
    'dropSocketEvents',
    'disconnect',
    'restoreNetwork',
    'restartApp',
  ),
  // Varies how far the requests of one step have progressed when the next step starts.
  delayMs: fc.integer({min: 0, max: 30}),
});

test('every write is applied once and in order, and the cache equals a fresh fetch', async () => {
  const colleagueAccount = await createAccount('Hugo', 'venue');

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, {minLength: 20, maxLength: 40}),
    async steps => {
      const simulation = await new Simulation().start(colleagueAccount);
      try {
        for (const [index, {method, delayMs}] of steps.entries()) {
          await simulation[method](`Value ${index}`);
          await sleep(delayMs);
        }
        simulation.restoreNetwork();
        await waitFor(() => simulation.expectConvergence());
      } finally {
        simulation.store.dispatch(closeConnection());
      }
    },
  );

  await fc.assert(property, {seed: 7, numRuns: 25, endOnFailure: true});
});
