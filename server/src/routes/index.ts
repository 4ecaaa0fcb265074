import type { Router } from 'express';
import type { ServerContext } from '../context';
import { createAccountRouter } from './account';
import { createAuthRouter } from './auth';
import { createCalendarsRouter, createFeedsRouter } from './calendars';
import { createChoresRouter } from './chores';
import { createContactsRouter } from './contacts';
import { createDevicesRouter } from './devices';
import { createEventsRouter } from './events';
import { createGroceriesRouter } from './groceries';
import { createHealthRouter } from './health';
import { createHolidaysRouter } from './holidays';
import { createHouseholdsRouter } from './households';
import { createImportsRouter } from './imports';
import { createInvitesRouter } from './invites';
import { createKioskRouter } from './kiosk';
import { createMealsRouter } from './meals';
import { createMembersRouter } from './members';
import { createSubscriptionsRouter } from './subscriptions';
import { createSyncRouter } from './sync';

/** Every API router with its mount path, the busiest first. */
export function createApiRouters(context: ServerContext): [mountPath: string, router: Router][] {
  return [
    ['/households', createSyncRouter(context)],
    ['/groceries', createGroceriesRouter(context)],
    ['/chores', createChoresRouter(context)],
    ['/events', createEventsRouter(context)],
    ['/meals', createMealsRouter(context)],
    ['/contacts', createContactsRouter(context)],
    ['/members', createMembersRouter(context)],
    ['/households', createHouseholdsRouter(context)],
    ['/holidays', createHolidaysRouter(context)],
    ['/households', createCalendarsRouter(context)],
    ['/imports', createImportsRouter(context)],
    ['/subscriptions', createSubscriptionsRouter(context)],
    ['/feeds', createFeedsRouter(context)],
    ['/invites', createInvitesRouter(context)],
    ['/kiosk', createKioskRouter(context)],
    ['/auth', createAuthRouter(context)],
    ['/me', createAccountRouter(context)],
    ['/devices', createDevicesRouter(context)],
    ['/health', createHealthRouter(context)],
  ];
}
