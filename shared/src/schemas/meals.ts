import * as z from 'zod/mini';
import { TEXT_LIMITS } from '../limits';
import { createTextSchema } from './fields';

export const mealSchema = z.object({ dinner: createTextSchema({ maxLength: TEXT_LIMITS.dinner }) });
