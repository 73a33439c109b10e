import { z } from 'zod';
import { listQuery } from '../core/records';

/** For logs, which read newest first. */
export const logQuery = listQuery.extend({ order: z.enum(['ASC', 'DESC']).default('DESC') });
