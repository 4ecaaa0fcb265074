import { createUser } from '../support/accounts';
import { expect } from './fixtures';

/** A string matches the whole label, or the first part of a row's label. */
export function getButton(scope, label) {
  return scope.getByRole('button', { name: new RegExp(`^${label}(,|$)`) });
}

/** Presses a button, then the button of the dialog that it opens. */
export async function pressAndConfirm(page, label, confirmLabel = label) {
  await getButton(page, label).click();
  await getButton(page.getByRole('dialog'), confirmLabel).click();
}

export async function createSoleAdult(server, householdName = 'Mistake') {
  const user = await createUser(server);
  const { household } = await user.callApi('POST', '/households', {
    name: householdName,
    displayName: 'Jo',
    colour: '#4F9DF5',
    timeZone: 'America/New_York',
  });
  return { ...user, householdId: household.id };
}

export async function getHouseholdId(actor) {
  return (await actor.callApi('GET', '/me')).householdId;
}

export function createInvite(family) {
  return family.owner.callApi('POST', '/invites');
}

export async function enterInviteCode(page, text) {
  await page.getByLabel('Invite code').fill(text);
  await getButton(page, 'Continue').click();
}

export async function submitJoinForm(page, name = 'Jo') {
  await page.getByLabel('Your name').fill(name);
  await getButton(page, 'Join').click();
}

export async function expectToday(page, householdName = 'The Riveras') {
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
  await expect(page.getByText(householdName)).toBeVisible();
}

/** The server handles the next matching request, and the page gets a network error. */
export function loseNextResponse(page, urlPattern) {
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  return page.route(urlPattern, dropResponse, { times: 1 });
}
