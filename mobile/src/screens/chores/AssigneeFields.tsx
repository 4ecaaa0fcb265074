import type { ReactElement } from 'react';
import { ChoicesRow } from '../../components/form/ChoicesRow';
import { FormGroup } from '../../components/form/FormGroup';
import { MembersRow } from '../../components/form/MembersRow';
import { ToggleRow } from '../../components/form/ToggleRow';
import { MemberPill } from '../../components/members/MemberPill';
import { Pill } from '../../components/Pill';
import { useActiveMembers } from '../../hooks/useHousehold';
import { describeTurns } from '../../lib/choreText';
import { listChildIds } from '../../lib/members';
import { colours } from '../../theme';
import type { ChoreFieldsProps } from './choreValues';

export function AssigneeFields({
  values,
  errors,
  onChange,
  isNewChore,
}: ChoreFieldsProps & { isNewChore: boolean }): ReactElement {
  const members = useActiveMembers();
  const { assigneeId, rotationIds, isForEachChild } = values;
  const offersEachChild = isNewChore && listChildIds(members).length > 1;
  const canRotate = values.repeat !== 'none' && (members.length > 1 || values.takesTurns);
  const isRotating = canRotate && values.takesTurns;
  const turnNames = rotationIds.flatMap((id) => members.find((member) => member.id === id)?.name ?? []);

  function handleTakesTurnsChange(takesTurns: boolean): void {
    // Switching turns off and on again keeps the order.
    const keepsOrder = assigneeId === null || assigneeId === rotationIds[0];
    onChange({ takesTurns, rotationIds: keepsOrder ? rotationIds : [assigneeId], isForEachChild: false });
  }

  function handleRotationChange(memberIds: string[]): void {
    onChange({ rotationIds: memberIds, assigneeId: memberIds[0] ?? null });
  }

  const turnsText =
    turnNames.length > 1 ? describeTurns(turnNames) : 'Tap members in the order of their turns.';
  const assigneeText = isForEachChild ? 'Every child gets their own copy to tick.' : undefined;
  return (
    <FormGroup footer={isRotating ? turnsText : assigneeText}>
      {isRotating ? (
        <MembersRow
          label="Assigned to"
          memberIds={rotationIds}
          onChange={handleRotationChange}
          error={errors.rotationIds?.message}
        />
      ) : (
        <ChoicesRow label="Assigned to" role="radiogroup">
          {members.map((member) => (
            <MemberPill
              key={member.id}
              member={member}
              role="radio"
              isSelected={member.id === assigneeId}
              onPress={() => onChange({ assigneeId: member.id, isForEachChild: false })}
            />
          ))}
          {offersEachChild && (
            <Pill
              label="Each child"
              role="radio"
              accent={colours.chores}
              isSelected={isForEachChild}
              onPress={() => onChange({ assigneeId: null, isForEachChild: true })}
            />
          )}
          <Pill
            label="Unassigned"
            role="radio"
            accent={colours.secondaryText}
            isSelected={!isForEachChild && !members.some(({ id }) => id === assigneeId)}
            onPress={() => onChange({ assigneeId: null, isForEachChild: false })}
          />
        </ChoicesRow>
      )}
      {canRotate && <ToggleRow label="Take turns" value={isRotating} onChange={handleTakesTurnsChange} />}
    </FormGroup>
  );
}
