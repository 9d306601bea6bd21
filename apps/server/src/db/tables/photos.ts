import type { Flag, Time } from './common.ts';

export interface PhotoTables {
  uploads: {
    publicId: string;
    ownerId: string;
    bytes: number;
    /** Whether its plain address works. A signed link always does. */
    isPublic: Flag;
    unattachedAt: Time | null;
    createdAt: Time;
  };
  attachments: {
    /** The id of the member, item, message or swap that shows the photo. */
    holderId: string;
    publicId: string;
    position: number;
    isPublic: Flag;
  };
}
