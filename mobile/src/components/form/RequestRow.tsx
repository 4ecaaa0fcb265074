import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { colours } from '../../theme';
import { confirmAction } from '../dialogs';
import { type IconName } from '../Icon';
import { ActionRow } from './ActionRow';
import { ErrorText } from './ErrorText';
import { rowStyles } from './rowStyles';

interface RequestRowProps {
  icon: IconName;
  label: string;
  detail?: string;
  value?: string;
  isDestructive?: boolean;
  /** Shown before the request is sent. */
  confirmation?: { title: string; message: string; confirmLabel: string; isDestructive?: boolean };
  sendRequest: () => Promise<unknown>;
}

/** A row for an action that needs the server. It shows its progress, and its error under itself. */
export function RequestRow({
  icon,
  isDestructive = false,
  confirmation,
  sendRequest,
  ...text
}: RequestRowProps): ReactElement {
  const request = useMutation({ mutationFn: () => sendRequest() });

  async function handlePress(): Promise<void> {
    if (!confirmation || (await confirmAction({ isDestructive, ...confirmation }))) request.mutate();
  }

  return (
    <>
      <ActionRow
        {...text}
        icon={icon}
        colour={isDestructive ? colours.error : undefined}
        trailingIcon={null}
        isBusy={request.isPending}
        onPress={() => void handlePress()}
      />
      <ErrorText message={request.error && getErrorMessage(request.error)} style={rowStyles.error} />
    </>
  );
}
