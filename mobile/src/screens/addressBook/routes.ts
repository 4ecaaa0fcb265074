import { createLazyScreen } from '../../navigation/lazyScreen';
import type { ScreenDefinition } from '../../navigation/types';

export type AddressBookParams = {
  AddressBook: undefined;
  ContactEditor: { contactId?: string; kind?: 'person' | 'place' } | undefined;
};

export const ADDRESS_BOOK_SCREENS: ScreenDefinition[] = [
  {
    name: 'AddressBook',
    path: 'address-book',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.AddressBookScreen),
    options: { title: 'Address Book' },
  },
  {
    name: 'ContactEditor',
    path: 'address-book/edit',
    gates: ['household'],
    component: createLazyScreen((chunk) => chunk.ContactEditorScreen),
    options: { title: 'Address Book' },
  },
];
