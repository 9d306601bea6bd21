import {
  IMPORT_LIMITS,
  type ImportMapping,
  type ImportPreview,
  importErrors,
  importsApi,
} from '@puzzle-swap/domain/imports';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { OWN_ITEM_VIEWS } from '@/features/items/views';
import { call } from '@/platform/api';
import { useApiMutation, useApiQuery } from '@/platform/queries';
import { pickFile } from './pick-file';

const PROGRESS_INTERVAL = 300;

/** What is out of date once an import has been confirmed or undone. */
export const IMPORT_VIEWS = [importsApi.list, ...OWN_ITEM_VIEWS];

async function sendFile(file: Blob): Promise<ImportPreview> {
  if (file.size > IMPORT_LIMITS.bytes) throw importErrors.import_too_large('file');
  return call(importsApi.upload, { file });
}

/** One file's way from the picker, through corrections, to the box. */
export function useImport() {
  const [preview, setPreview] = useState<ImportPreview>();
  const params = { id: preview?.id ?? '' };
  const upload = useMutation({ networkMode: 'always', mutationFn: sendFile });
  const correct = useApiMutation(importsApi.correct);
  const confirm = useApiMutation(importsApi.confirm, { invalidates: IMPORT_VIEWS });
  const progress = useApiQuery(
    importsApi.get,
    { params },
    { enabled: confirm.isPending, refetchInterval: PROGRESS_INTERVAL },
  ).data;

  function show(next: ImportPreview | undefined): void {
    for (const step of [upload, correct, confirm]) step.reset();
    setPreview(next);
  }

  return {
    preview,
    done: confirm.data,
    isReading: upload.isPending || correct.isPending,
    /** How many drafts are written, while they are being written. */
    written: confirm.isPending ? (progress?.writtenCount ?? 0) : undefined,
    error: upload.error ?? correct.error ?? confirm.error,
    async choose() {
      const file = await pickFile();
      if (file) upload.mutate(file, { onSuccess: show });
    },
    correct: (body: Partial<ImportMapping>) =>
      correct.mutate({ params, body }, { onSuccess: show }),
    confirm: () => confirm.mutate({ params }),
    startOver: () => show(undefined),
  };
}
