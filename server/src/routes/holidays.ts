import { holidayQuerySchema } from '@fridgeside/shared/schemas/households';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { requireSession, requireUser } from '../middleware/access';
import { parseInput } from '../middleware/input';
import { listHolidayCountries, listHolidays } from '../services/holidays';

export function createHolidaysRouter(context: ServerContext): Router {
  const router = Router();

  // Holidays are public data, so a kiosk may read them too.
  router.get('/', async (request, response) => {
    await requireSession(context, request);
    response.json({
      holidays: await listHolidays(parseInput(holidayQuerySchema, request.query).countryCode),
    });
  });

  router.get('/countries', async (request, response) => {
    await requireUser(context, request);
    response.json({ countries: await listHolidayCountries() });
  });

  return router;
}
