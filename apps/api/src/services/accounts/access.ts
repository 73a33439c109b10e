import type { Access } from '@arena/shared';
import type { Arena } from '../arena';
import { forbidden, Refusal } from '../refusal';
import type { Actor } from './sessions';

export function checkAccess(actor: Actor | null, access: Access): void {
  if (access === 'public') return;
  if (!actor) throw new Refusal(401, 'signed_out', 'Sign in to continue.');
  if (access === 'editor' && actor.role !== 'editor') throw forbidden('Only editors can do that.');
  if (access === 'lane' && actor.role === 'visitor') throw forbidden('Only lane staff can do that.');
}

/** Lane staff work only the outlets that they are assigned to. Editors work any. */
export async function checkWorksAt(arena: Arena, actor: Actor, outletId: string): Promise<void> {
  if (actor.role === 'editor') return;
  const assignment = await arena.db
    .selectFrom('laneAssignments')
    .select('outletId')
    .where('userId', '=', actor.id)
    .where('outletId', '=', outletId)
    .executeTakeFirst();
  if (!assignment || actor.role !== 'lane_staff') throw forbidden('You are not assigned to that lane.');
}
