import type { Visibility } from '@fridgeside/shared/records';
import { requestChoice } from '../../../components/dialogs';
import type { EventDetails } from '../../../events/editorValues';
import { hasPrivateWord } from '../../../events/quickLine/parseQuickLine';

/** Asks before a title that says "private" goes on the wall. Resolves to null if the user cancels. */
export async function confirmVisibility({ title, visibility }: EventDetails): Promise<Visibility | null> {
  if (visibility === 'private' || !hasPrivateWord(title)) return visibility;
  return requestChoice<Visibility>({
    title: 'Who should see this event?',
    message: 'Its title says “private”.',
    choices: [
      { value: 'private', label: 'Only me' },
      { value: 'family', label: 'Everyone at home' },
    ],
  });
}
