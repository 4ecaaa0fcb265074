import type { Member } from '@fridgeside/shared/records';
import type { Invite, Membership } from '@fridgeside/shared/wire';
import type { CallApi } from './apiCaller';
import { SAMPLE_ADULTS } from './sampleAdults';

export interface SampleHousehold {
  callers: Record<'owner' | 'partner', CallApi>;
  householdId: string;
  timeZone: string;
  memberIds: Record<'alex' | 'sam' | 'mia' | 'leo', string>;
}

/** Two adults and two children, with no content. */
export async function createSampleHousehold(
  callers: SampleHousehold['callers'],
  timeZone: string,
): Promise<SampleHousehold> {
  const [alexProfile, samProfile] = SAMPLE_ADULTS.map(({ name, colour }) => ({ displayName: name, colour }));
  const alex = await callers.owner<Membership>('POST', '/households', {
    name: 'The Riveras',
    timeZone,
    ...alexProfile,
  });
  const invite = await callers.owner<Invite>('POST', '/invites');
  const sam = await callers.partner<Membership>('POST', `/invites/${invite.code}/join`, samProfile);
  const mia = await callers.owner<Member>('POST', '/members', { name: 'Mia', colour: '#F48FB1' });
  const leo = await callers.owner<Member>('POST', '/members', { name: 'Leo', colour: '#FFD54F' });
  const memberIds = { alex: alex.member.id, sam: sam.member.id, mia: mia.id, leo: leo.id };
  return { callers, householdId: alex.household.id, timeZone, memberIds };
}
