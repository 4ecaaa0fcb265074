import type { Request } from 'express';
import type { ServerContext } from '../context';
import { findViewer, updateLastSeen, type SessionViewer, type Viewer, type ViewerRole } from '../db/sessions';
import { createForbiddenError, createHouseholdNotFoundError, createUnauthorizedError } from '../errors';
import { hashSecret } from '../services/secrets';

const KIOSK_FORBIDDEN_MESSAGE = 'The kiosk cannot do this. Use an adult’s phone.';

interface HouseholdViewer extends Viewer {
  householdId: string;
  role: ViewerRole;
}

interface AdultViewer extends HouseholdViewer {
  userId: string;
  memberId: string;
}

/** Maps the least role that a route accepts to what is then known of the viewer. */
export interface ViewerByMinimumRole {
  kiosk: HouseholdViewer;
  adult: AdultViewer;
  owner: AdultViewer;
}

export function getTokenHash(request: Request): Buffer {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw createUnauthorizedError();
  return hashSecret(token);
}

/** The household that a request means: the one in its path, or the one that a queued write was made in. */
function getRequestedHouseholdId(request: Request): string | undefined {
  return (request.params.householdId ?? request.headers['x-household-id'])?.toString().toLowerCase();
}

export function authorizeViewer<Base extends Viewer, MinimumRole extends ViewerRole>(
  viewer: Base,
  request: Request,
  minimumRole: MinimumRole,
): Base & ViewerByMinimumRole[MinimumRole] {
  const { householdId, role } = viewer;
  if (householdId === null || householdId !== (getRequestedHouseholdId(request) ?? householdId)) {
    throw createHouseholdNotFoundError();
  }
  if (role === 'kiosk' && minimumRole !== 'kiosk') throw createForbiddenError(KIOSK_FORBIDDEN_MESSAGE);
  if (role === 'adult' && minimumRole === 'owner')
    throw createForbiddenError('Only the household’s owner can do this.');
  return viewer as Base & ViewerByMinimumRole[MinimumRole];
}

/** Throws a 401 for a missing viewer. Otherwise extends the session, without delaying the request. */
export function acceptSession<Found extends SessionViewer>(
  context: ServerContext,
  viewer: Found | undefined,
): Found {
  if (!viewer) throw createUnauthorizedError();
  if (viewer.isLastSeenStale) {
    updateLastSeen(context.pool, viewer.sessionId).catch((error: unknown) => {
      context.logger.warn({ error }, 'session last_seen_at not updated');
    });
  }
  return viewer;
}

/** Accepts any valid token. */
export async function requireSession(context: ServerContext, request: Request): Promise<SessionViewer> {
  return acceptSession(context, await findViewer(context.pool, getTokenHash(request)));
}

/** Accepts a signed-in user, with or without a household. */
export async function requireUser(
  context: ServerContext,
  request: Request,
): Promise<SessionViewer & { userId: string }> {
  const viewer = await requireSession(context, request);
  if (viewer.userId === null) throw createForbiddenError(KIOSK_FORBIDDEN_MESSAGE);
  return { ...viewer, userId: viewer.userId };
}

export async function requireRole<MinimumRole extends ViewerRole>(
  context: ServerContext,
  request: Request,
  minimumRole: MinimumRole,
): Promise<SessionViewer & ViewerByMinimumRole[MinimumRole]> {
  return authorizeViewer(await requireSession(context, request), request, minimumRole);
}
