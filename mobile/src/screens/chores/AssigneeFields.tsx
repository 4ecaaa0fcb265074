import type { ReactElement } from 'react';
import { ChoicesRow } from '../../components/form/ChoicesRow';
import { FormGroup } from '../../components/form/FormGroup';
import { MembersRow } from '../../components/form/MembersRow';
import { ToggleRow } from '../../components/form/ToggleRow';
import { MemberPill } from '../../components/MemberPill';
import { Pill } from '../../components/Pill';
import { useActiveMembers } from '../../hooks/useHousehold';
import { colours } from '../../theme';
import { describeTurns } from './choreText';
import type { ChoreFieldsProps } from './choreValues';

export function AssigneeFields({ values, errors, onChange }: ChoreFieldsProps): ReactElement {
  const members = useActiveMembers();
  const { assigneeId, rotationIds } = values;
  const canRotate = values.repeat !== 'none' && (members.length > 1 || values.takesTurns);
  const isRotating = canRotate && values.takesTurns;
  const turnNames = rotationIds.flatMap((id) => members.find((member) => member.id === id)?.name ?? []);

  function handleTakesTurnsChange(takesTurns: boolean): void {
    // Switching turns off and on again keeps the order.
    const keepsOrder = assigneeId === null || assigneeId === rotationIds[0];
    onChange({ takesTurns, rotationIds: keepsOrder ? rotationIds : [assigneeId] });
  }

  function handleRotationChange(memberIds: string[]): void {
    onChange({ rotationIds: memberIds, assigneeId: memberIds[0] ?? null });
  }

  const turnsText =
    turnNames.length > 1 ? describeTurns(turnNames) : 'Tap members in the order of their turns.';
  return (
    <FormGroup footer={isRotating ? turnsText : undefined}>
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
              onPress={() => onChange({ assigneeId: member.id })}
            />
          ))}
          <Pill
            label="Unassigned"
            role="radio"
            accent={colours.quietText}
            isSelected={!members.some(({ id }) => id === assigneeId)}
            onPress={() => onChange({ assigneeId: null })}
          />
        </ChoicesRow>
      )}
      {canRotate && <ToggleRow label="Take turns" value={isRotating} onChange={handleTakesTurnsChange} />}
    </FormGroup>
  );
}
