import type { ScreenDefinition } from '../../navigation/types';

export type AddressBookParams = {
  AddressBook: undefined;
  ContactEditor: { contactId?: string; kind?: 'person' | 'place' } | undefined;
};

export const ADDRESS_BOOK_SCREENS: ScreenDefinition[] = [];
