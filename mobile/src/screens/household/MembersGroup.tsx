import type { Member, Role } from '@fridgeside/shared/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ActionRow } from '../../components/form/ActionRow';
import { FormGroup } from '../../components/form/FormGroup';
import { MemberDisc } from '../../components/members/MemberDisc';
import { useActiveMembers } from '../../hooks/useHousehold';
import { canEditMember } from '../../lib/members';
import { spacing } from '../../theme';

const ROLE_LABELS: Record<Role, string> = { owner: 'Owner', adult: 'Adult', child: 'Child' };

export function MembersGroup({ ownMember }: { ownMember: Member }): ReactElement {
  const navigation = useNavigation();
  const members = useActiveMembers();
  const isOwner = ownMember.role === 'owner';
  return (
    <View style={styles.section}>
      <FormGroup title="Members" footer={isOwner ? undefined : 'The owner adds children and invites adults.'}>
        {members.map((member) => (
          <ActionRow
            key={member.id}
            label={member.name}
            detail={
              member.id === ownMember.id ? `${ROLE_LABELS[member.role]} · You` : ROLE_LABELS[member.role]
            }
            leading={<MemberDisc member={member} size={36} />}
            onPress={
              canEditMember(ownMember, member)
                ? () => navigation.navigate('MemberEditor', { id: member.id })
                : undefined
            }
          />
        ))}
      </FormGroup>
      {isOwner && (
        <View style={styles.buttons}>
          <Button
            label="Add Child"
            icon="person-add-outline"
            variant="outlined"
            onPress={() => navigation.navigate('AddChild')}
            style={styles.button}
          />
          <Button
            label="Invite Adult"
            icon="qr-code-outline"
            variant="outlined"
            onPress={() => navigation.navigate('InviteAdult')}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
