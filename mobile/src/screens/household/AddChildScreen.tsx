import { useState, type ReactElement } from 'react';
import { OwnerOnly } from '../../components/OwnerOnly';
import { useActiveMembers, useReplica } from '../../hooks/useHousehold';
import { findUnusedColour } from '../../lib/members';
import { MemberForm } from './MemberForm';

export function AddChildScreen(): ReactElement {
  const replica = useReplica();
  const members = useActiveMembers();
  // One id per screen, so that a repeated submit cannot add the child twice.
  const [id] = useState(replica.createId);
  return (
    <OwnerOnly action="add a child">
      <MemberForm
        initialValues={{ name: '', colour: findUnusedColour(members) }}
        footer="Children need no account. They tick their chores on the wall tablet or on a parent’s phone."
        onSave={(content) => replica.enqueue({ type: 'create', kind: 'members', id, content })}
      />
    </OwnerOnly>
  );
}
