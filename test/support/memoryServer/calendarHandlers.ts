import { randomUUID } from 'node:crypto';
import { BackendError } from '../commonjs/appErrors';

function rejectCalendarFile() {
  throw new BackendError(501, {
    code: 'not_implemented',
    message: 'The in-memory server has no iCalendar parser.',
  });
}

/** Subscriptions and feeds exist as records only. Reading and writing iCalendar needs the real server. */
export function createCalendarHandlers({ getHousehold, getUser }, clock) {
  const getRow = (id) => getHousehold().model.rows.subscriptions.get(id);

  function saveSubscription(id, fields, url = getRow(id).url) {
    const household = getHousehold();
    const updatedAt = new Date(clock.getTimeMs()).toISOString();
    const status = { updatedAt, refreshedAt: updatedAt, refreshError: null, omittedCount: 0 };
    const row = household.model.insertRow('subscriptions', id, {
      ...getRow(id)?.record,
      ...fields,
      ...status,
      id,
    });
    row.url = url;
    household.commitChange();
    return row.record;
  }

  return {
    previewImport: rejectCalendarFile,
    importCalendar: rejectCalendarFile,
    exportCalendar: rejectCalendarFile,
    createSubscription: ({ id = randomUUID(), url, ...content }) =>
      saveSubscription(id, { ...content, createdBy: getUser().id }, url),
    updateSubscription: (id, changes) => saveSubscription(id, changes),
    refreshSubscription: (id) => saveSubscription(id, {}),
    deleteSubscription(id) {
      getRow(id).exists = false;
      getHousehold().commitChange();
    },
    getSubscriptionDetails: (id) => ({ url: getRow(id).url, skipped: [] }),
    getPublishedFeed: (householdId) => getHousehold(householdId).publishedFeed,
    publishFeed(householdId) {
      const feed = { createdBy: getUser().id, createdAt: new Date(clock.getTimeMs()).toISOString() };
      getHousehold(householdId).publishedFeed = feed;
      return { ...feed, url: `https://fridgeside.test/feeds/${randomUUID()}.ics` };
    },
    revokeFeed(householdId) {
      getHousehold(householdId).publishedFeed = null;
    },
  };
}
