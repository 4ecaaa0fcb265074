import type { Member, Role } from '@fridgeside/shared/records';
import { compareStrings, getSearchKey, truncateText } from '@fridgeside/shared/text';
import { MEMBER_COLOURS } from '../theme';

const ROLE_ORDER: Record<Role, number> = { owner: 0, adult: 1, child: 2 };

/** Adults first, then by name. */
export function listActiveMembers(members: Iterable<Member>): Member[] {
  return Array.from(members)
    .filter((member) => member.active)
    .sort(
      (left, right) =>
        ROLE_ORDER[left.role] - ROLE_ORDER[right.role] ||
        compareStrings(getSearchKey(left.name), getSearchKey(right.name)) ||
        compareStrings(left.id, right.id),
    );
}

export function joinMemberNames(members: Member[]): string {
  return members.map(({ name }) => name).join(', ');
}

export function listChildIds(members: Member[]): string[] {
  return members.filter(({ role }) => role === 'child').map(({ id }) => id);
}

export function getNameInitial(name: string): string {
  return truncateText(name.toUpperCase(), 1);
}

export function hasSharedInitial(member: Member, members: Member[]): boolean {
  const initial = getNameInitial(member.name);
  return members.some(({ id, name }) => id !== member.id && name.toUpperCase().startsWith(initial));
}

export function findUnusedColour(members: Pick<Member, 'colour'>[]): string {
  const unusedColour = MEMBER_COLOURS.find(({ value }) => !members.some((member) => member.colour === value));
  return (unusedColour ?? MEMBER_COLOURS[0]).value;
}

export function canEditMember(editor: Member, member: Member): boolean {
  return member.active && (editor.role === 'owner' || editor.id === member.id);
}
