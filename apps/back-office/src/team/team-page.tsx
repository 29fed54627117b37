import type { AdminCafe } from '@cafe/contract/admin/cafes';
import type { Team } from '@cafe/contract/admin/team';
import { Avatar, Badge, Button, NativeSelect, Stack } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { api, useApi } from '../api/api';
import { YourSecondFactor } from '../second-factor/your-second-factor';
import { confirm } from '../ui/confirm';
import { PageHeader, Section } from '../ui/page';
import { Row, Rows } from '../ui/rows';
import { ErrorNotice, QueryState, showDone } from '../ui/states';
import { Invite } from './invite';

export default function TeamPage(): ReactNode {
  const team = useApi('GET /api/admin/team');
  return (
    <QueryState query={useApi('GET /api/admin/cafes')}>
      {({ cafes }) => (
        <>
          <PageHeader
            title="Team"
            description="Staff work their own cafe’s queue. Administrators can do everything here."
            actions={<Invite cafes={cafes} />}
          />
          <QueryState query={team}>
            {({ members, invitations }) => (
              <Stack>
                <Section title="Staff and administrators">
                  <Rows>
                    {members.map((member) => (
                      <Member key={member.id} member={member} cafes={cafes} />
                    ))}
                  </Rows>
                </Section>
                {invitations.length > 0 && (
                  <Section
                    title="Invited"
                    description="To send a new link, invite the same email again."
                  >
                    <Rows>
                      {invitations.map((invitation) => (
                        <Invited key={invitation.id} invitation={invitation} cafes={cafes} />
                      ))}
                    </Rows>
                  </Section>
                )}
                <YourSecondFactor />
              </Stack>
            )}
          </QueryState>
        </>
      )}
    </QueryState>
  );
}

function Member({
  member,
  cafes,
}: {
  member: Team['members'][number];
  cafes: AdminCafe[];
}): ReactNode {
  const { id: userId, displayName, email, staffCafeId } = member;
  const moving = useMutation({
    mutationFn: (cafeId: string) =>
      api('PUT /api/admin/team/:userId', { params: { userId }, body: { staffCafeId: cafeId } }),
    onSuccess: () => showDone(`${displayName} moved`),
  });
  const removing = useMutation({
    mutationFn: () => api('DELETE /api/admin/team/:userId', { params: { userId } }),
    onSuccess: () => showDone(`${displayName} removed`),
  });
  async function remove(): Promise<void> {
    const sure = await confirm({
      title: `Remove ${displayName}?`,
      body: `${email} is signed out at once. The account and its credit stay, as a customer’s.`,
      confirmLabel: 'Remove from team',
      danger: true,
    });
    if (sure) removing.mutate();
  }
  return (
    <Row
      icon={<Avatar name={displayName} color="green" aria-hidden />}
      title={displayName}
      detail={
        <>
          {email}
          <ErrorNotice error={removing.error ?? moving.error} />
        </>
      }
    >
      {staffCafeId === null ? (
        <Badge>Administrator{member.hasSecondFactor && ' · second factor'}</Badge>
      ) : (
        <NativeSelect
          aria-label={`Cafe of ${displayName}`}
          w={200}
          miw={0}
          data={cafes.map(({ id, name }) => ({ value: id, label: name }))}
          value={moving.isPending ? moving.variables : staffCafeId}
          onChange={({ target }) => moving.mutate(target.value)}
        />
      )}
      <Button
        variant="subtle"
        color="red"
        flex="none"
        aria-label={`Remove ${displayName}`}
        loading={removing.isPending}
        onClick={remove}
      >
        Remove
      </Button>
    </Row>
  );
}

function Invited({
  invitation,
  cafes,
}: {
  invitation: Team['invitations'][number];
  cafes: AdminCafe[];
}): ReactNode {
  const { id, email, staffCafeId, expired, expiresAt } = invitation;
  const withdrawing = useMutation({
    mutationFn: () =>
      api('DELETE /api/admin/invitations/:invitationId', { params: { invitationId: id } }),
    onSuccess: () => showDone('Invitation withdrawn'),
  });
  const post = cafes.find((cafe) => cafe.id === staffCafeId)?.name ?? 'Administrator';
  return (
    <Row
      title={email}
      detail={
        <>
          {post}
          <ErrorNotice error={withdrawing.error} />
        </>
      }
    >
      <Badge color={expired ? 'yellow' : 'gray'}>
        {expired ? 'Expired' : `Until ${expiresAt.date}`}
      </Badge>
      <Button
        variant="subtle"
        color="red"
        aria-label={`Withdraw the invitation to ${email}`}
        loading={withdrawing.isPending}
        onClick={() => withdrawing.mutate()}
      >
        Withdraw
      </Button>
    </Row>
  );
}
