import { Readable } from 'node:stream';
import { MINUTE } from '@puzzle-swap/domain/core';
import { IMPORT_LIMITS, importErrors, importsApi } from '@puzzle-swap/domain/imports';
import { command } from '../../http/command.ts';
import { route } from '../../http/route.ts';
import type { Feature } from '../../kernel/feature.ts';
import { finishImport, giveUp, writeDrafts } from './confirm.ts';
import { boxAsCsv } from './export.ts';
import { planAgain, recordPreview, saveCorrection, storeFile } from './preview.ts';
import { getOwnImport, importPage, importPath, importView, previewOf } from './records.ts';
import { markUndone, removeDrafts, sweepAbandonedImports } from './undo.ts';

const READS_A_FILE = { max: 30, per: MINUTE };

export const imports: Feature = {
  routes: [
    command(importsApi.upload, {
      access: 'member',
      rateLimit: READS_A_FILE,
      fileLimit: { bytes: IMPORT_LIMITS.bytes, refusal: importErrors.import_too_large },
      prepare: (context, { member, file }) => storeFile(context, member.id, file),
      discard: ({ files }, file) => files.remove(importPath(file)),
      run: (write, _, file) => recordPreview(write, file),
      reply: async ({ db }, { member }, id) => previewOf(await getOwnImport(db, member.id, id)),
    }),

    command(importsApi.correct, {
      access: 'member',
      rateLimit: READS_A_FILE,
      prepare: async (context, { member, params, body }) =>
        planAgain(context, await getOwnImport(context.db, member.id, params.id), body),
      run: (write, { member, params }, plan) => saveCorrection(write, member.id, params.id, plan),
      reply: async ({ db }, { member, params }) =>
        previewOf(await getOwnImport(db, member.id, params.id)),
    }),

    command(importsApi.confirm, {
      access: 'member',
      rateLimit: READS_A_FILE,
      prepare: (context, { member, params }) => writeDrafts(context, member.id, params.id),
      discard: async (context, written) => written && giveUp(context, written.claim),
      run: async (write, _, written) => written && finishImport(write, written),
      reply: async ({ db }, { member, params }) =>
        importView(await getOwnImport(db, member.id, params.id)),
    }),

    route(importsApi.get, {
      access: 'member',
      handle: async ({ db }, { member, params }) =>
        importView(await getOwnImport(db, member.id, params.id)),
    }),

    route(importsApi.list, {
      access: 'member',
      handle: ({ db }, { member, query }) => importPage(db, member.id, query.cursor),
    }),

    command(importsApi.undo, {
      access: 'member',
      prepare: (context, { member, params }) => removeDrafts(context, member.id, params.id),
      run: (write, { params }, removed) => markUndone(write, params.id).then(() => String(removed)),
      reply: (_, __, removed) => ({ removedCount: Number(removed) }),
    }),

    route(importsApi.exportBox, {
      access: 'member',
      rateLimit: { max: 10, per: MINUTE },
      handle({ db }, { member, query, response }) {
        response
          .type('text/csv; charset=utf-8')
          .header('content-disposition', 'attachment; filename="box.csv"');
        return Readable.from(boxAsCsv(db, member.id, query.language ?? member.language));
      },
    }),
  ],
  jobs: { sweepAbandonedImports },
};
