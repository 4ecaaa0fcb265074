import type { PublishedFeed } from '@fridgeside/shared/calendarExchange';
import { getZonedDate } from '@fridgeside/shared/dates/zones';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { ActionRow } from '../../components/form/ActionRow';
import { ErrorText } from '../../components/form/ErrorText';
import { FormGroup } from '../../components/form/FormGroup';
import { RequestRow } from '../../components/form/RequestRow';
import { EmptyNotice } from '../../components/notices/EmptyNotice';
import { QueryNotice } from '../../components/notices/QueryNotice';
import { Page } from '../../components/Page';
import { useActiveMembers, useHousehold } from '../../hooks/useHousehold';
import { useBackend } from '../../hooks/useSession';
import { formatDate } from '../../lib/dateFormats';
import { shareText } from '../../lib/shareText';
import { colours } from '../../theme';
import { UrlRow } from './UrlRow';

const REVOCATION_MESSAGE = 'The current link stops working for everyone who has it.';

function FeedDetails({ feed: { url, createdAt, createdBy } }: { feed: PublishedFeed }): ReactElement {
  const { timeZone } = useHousehold();
  const creatorName = useActiveMembers().find(({ userId }) => userId === createdBy)?.name ?? 'an adult';
  const createdOn = formatDate(getZonedDate(Date.parse(createdAt), timeZone), 'shortWithYear');
  return (
    <>
      <FormGroup
        footer={
          url
            ? 'Send it now, as it is shown only once. They add it to their calendar app with “Subscribe” or “From URL”.'
            : 'A link is shown only once. If it is lost, make a new one.'
        }
      >
        <ActionRow
          label="The link is on"
          detail={`Made by ${creatorName} on ${createdOn}`}
          icon="checkmark-circle"
          iconColour={colours.success}
        />
        {url !== undefined && <UrlRow label="Address" url={url} />}
      </FormGroup>
      {url !== undefined && (
        <Button label="Share link" icon="share-outline" onPress={() => void shareText(url)} />
      )}
    </>
  );
}

function PublishButton({ publishFeed }: { publishFeed: () => Promise<void> }): ReactElement {
  const request = useMutation({ mutationFn: publishFeed });
  return (
    <>
      <ErrorText message={request.error && getErrorMessage(request.error)} />
      <Button label="Make a link" isBusy={request.isPending} onPress={request.mutate} />
    </>
  );
}

export function PublishedFeedScreen(): ReactElement {
  const backend = useBackend();
  const householdId = useHousehold().id;
  const queryClient = useQueryClient();
  const queryKey = ['publishedFeed', householdId];
  const query = useQuery({
    queryKey,
    queryFn: () => backend.getPublishedFeed(householdId),
    // A refetch would drop the URL, which the server sends only once.
    staleTime: Infinity,
    gcTime: 0,
  });
  const feed = query.data;
  if (feed === undefined) return <QueryNotice query={query} errorTitle="The link could not be loaded" />;

  async function publishFeed(): Promise<void> {
    queryClient.setQueryData(queryKey, await backend.publishFeed(householdId));
  }

  async function revokeFeed(): Promise<void> {
    await backend.revokeFeed(householdId);
    queryClient.setQueryData(queryKey, null);
  }

  return (
    <Page>
      <EmptyNotice
        icon="link-outline"
        title="For grandparents, teenagers and sitters"
        detail="Anyone with the link sees your family events, with their places and notes, in their own calendar app. They need no account. Private events are never included, and you can turn it off at any time."
      />
      {feed ? (
        <>
          <FeedDetails feed={feed} />
          <FormGroup>
            <RequestRow
              icon="refresh"
              label="Make a new link"
              confirmation={{
                title: 'Make a new link?',
                message: REVOCATION_MESSAGE,
                confirmLabel: 'Replace link',
              }}
              sendRequest={publishFeed}
            />
            <RequestRow
              icon="close-circle-outline"
              label="Turn the link off"
              isDestructive
              confirmation={{
                title: 'Turn the link off?',
                message: REVOCATION_MESSAGE,
                confirmLabel: 'Turn off',
              }}
              sendRequest={revokeFeed}
            />
          </FormGroup>
        </>
      ) : (
        <PublishButton publishFeed={publishFeed} />
      )}
    </Page>
  );
}
