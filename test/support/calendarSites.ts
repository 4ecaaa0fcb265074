import { randomUUID } from 'node:crypto';
import { createFetchError } from '@fridgeside/server/services/calendars/calendarFetcher';

/** Stands in for remote calendars, so that no test reaches the network. */
export function createCalendarSites() {
  const sitesByUrl = new Map();
  return {
    /** Returns a site whose `body` can be replaced: with text, or with a function that returns or throws. */
    addSite(body) {
      const site = { url: `https://calendar.example/${randomUUID()}.ics`, body, requestCount: 0 };
      sitesByUrl.set(site.url, site);
      return site;
    },
    async fetchCalendar(url) {
      const site = sitesByUrl.get(url);
      if (!site) throw createFetchError('There is no calendar at this address.');
      site.requestCount++;
      return Buffer.from(typeof site.body === 'function' ? await site.body() : site.body);
    },
  };
}
