import type { Import } from '@puzzle-swap/domain/imports';
import type { Time } from './common.ts';

export interface ImportTables {
  imports: {
    id: string;
    ownerId: string;
    fileName: string;
    state: Import['state'];
    /** Holds cells of columns that are not imported, so it goes with the file at confirmation. */
    previewJson: string | null;
    /** Names the call that is writing. One that has been taken over stops at its next batch. */
    writer: string | null;
    itemCount: number;
    wishCount: number;
    writtenCount: number;
    createdAt: Time;
    updatedAt: Time;
  };
}
