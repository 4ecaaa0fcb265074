import { MemoryServer } from './memoryServer';

export const OWNER_EMAIL = 'alex@example.com';
export const PARTNER_EMAIL = 'sam@example.com';

/** An in-memory server with one household: the owner Alex and the adult Sam. */
export function createMemoryFamily(clock) {
  const server = new MemoryServer(clock);
  const owner = server.createHandlers(server.createSession(OWNER_EMAIL).token);
  const partner = server.createHandlers(server.createSession(PARTNER_EMAIL).token);
  const { household } = owner.createHousehold({
    name: 'The Riveras',
    timeZone: 'America/New_York',
    displayName: 'Alex',
    colour: '#4F9DF5',
  });
  partner.acceptInvite(owner.createInvite().code, { displayName: 'Sam', colour: '#26A69A' });
  return { server, household: server.households.get(household.id), ownerHandlers: owner };
}
