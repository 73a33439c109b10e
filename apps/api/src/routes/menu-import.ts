import { exportMenu, importMenu, previewMenuImport, type ParsedInput } from '@arena/shared';
import type { Edge } from '../http/edge';
import { applyImport, previewImport, writeMenu, type MenuImport } from '../services/menu-import';
import { openMenuFile } from '../services/menu-import/read-menu-file';

const toImport = ({ params, body }: ParsedInput<typeof previewMenuImport>): MenuImport => ({
  outletId: params.id,
  file: openMenuFile(Buffer.from(body.file, 'base64'), body.columns),
  sections: body.sections,
});

export function menuImportRoutes({ arena, serve }: Edge): void {
  serve(previewMenuImport, (call) => previewImport(arena, toImport(call)));
  serve(importMenu, (call) => applyImport(arena, call.actor, toImport(call), call.body.tag));
  serve(exportMenu, ({ params }) => writeMenu(arena, params.id));
}
