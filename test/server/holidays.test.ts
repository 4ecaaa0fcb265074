import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createUser } from '../support/accounts';
import { startFileServer } from './helpers';

const server = await startFileServer();
const user = await createUser(server);

test('a country’s holidays cover next year', async () => {
  const { holidays } = await user.callApi('GET', '/holidays?countryCode=FR');
  assert.ok(holidays.some(({ date }) => date === `${new Date().getUTCFullYear() + 1}-07-14`));
});

test('an unknown country has no holidays', async () => {
  assert.deepEqual(await user.callApi('GET', '/holidays?countryCode=ZZ'), { holidays: [] });
});

test('countries are listed with their English names', async () => {
  const { countries } = await user.callApi('GET', '/holidays/countries');
  assert.equal(countries.find(({ countryCode }) => countryCode === 'DE').name, 'Germany');
});
