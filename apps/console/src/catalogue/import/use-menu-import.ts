import {
  importMenu,
  MENU_FILE_LIMITS,
  previewMenuImport,
  type ColumnMatch,
  type ImportPlan,
  type Reply,
  type SectionChoice,
} from '@arena/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { client, encodeFile, refreshScreen } from '../../frame';

export const STEPS = ['File', 'Columns', 'Sections', 'Preview'] as const;

interface Draft {
  outletId: string;
  outletName: string;
  fileName: string;
  file: string;
  columns: ColumnMatch;
  sections: SectionChoice[];
}

export type Stage =
  | { step: 'File' }
  | { step: 'Columns' | 'Sections' | 'Preview'; draft: Draft; preview: Reply<typeof previewMenuImport> }
  | { step: 'Done'; draft: Draft; plan: ImportPlan };

export interface Wizard {
  stage: Stage;
  isBusy: boolean;
  error: Error | null;
  open(outlet: { id: string; name: string }, file: File): void;
  matchColumns(columns: ColumnMatch): void;
  confirmSections(sections: SectionChoice[]): void;
  finish(): void;
  back(): void;
}

const PATIENT = { timeoutMs: 60_000 };

const request = ({ outletId, file, columns, sections }: Draft) => ({
  params: { id: outletId },
  body: { file, columns, sections },
});

async function previewAt(step: 'Columns' | 'Sections' | 'Preview', draft: Draft): Promise<Stage> {
  return { step, draft, preview: await client.call(previewMenuImport, request(draft), PATIENT) };
}

/** The server keeps nothing between steps: each sends the file again, with the choices so far. */
export function useMenuImport(): Wizard {
  const [stage, setStage] = useState<Stage>({ step: 'File' });
  const move = useMutation({ mutationFn: (next: () => Promise<Stage>) => next(), onSuccess: setStage });
  const revise = (step: 'Sections' | 'Preview', changes: Partial<Draft>): void =>
    void (stage.step !== 'File' && move.mutate(() => previewAt(step, { ...stage.draft, ...changes })));

  async function apply(draft: Draft, tag: string): Promise<Stage> {
    const { params, body } = request(draft);
    try {
      const plan = await client.call(importMenu, { params, body: { ...body, tag } }, PATIENT);
      await refreshScreen();
      return { step: 'Done', draft, plan };
    } catch (error) {
      // The menu may have changed, or the reply been lost. Either way, show what is left to do.
      setStage(await previewAt('Preview', draft));
      throw error;
    }
  }

  return {
    stage,
    isBusy: move.isPending,
    error: move.error,
    open: (outlet, file) =>
      move.mutate(async () =>
        previewAt('Columns', {
          outletId: outlet.id,
          outletName: outlet.name,
          fileName: file.name,
          file: await encodeFile(file, MENU_FILE_LIMITS.bytes, 'That file is too large for a menu.'),
          columns: {},
          sections: [],
        }),
      ),
    matchColumns: (columns) => revise('Sections', { columns }),
    confirmSections: (sections) => revise('Preview', { sections }),
    finish() {
      if (stage.step === 'Preview') move.mutate(() => apply(stage.draft, stage.preview.plan!.tag));
    },
    back() {
      move.reset();
      if (stage.step === 'Preview') setStage({ ...stage, step: 'Sections' });
      else if (stage.step === 'Sections') setStage({ ...stage, step: 'Columns' });
      else setStage({ step: 'File' });
    },
  };
}
