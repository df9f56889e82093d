import type {Generated} from 'kysely';
import type {Flag} from '../columns';

export interface ChecklistTables {
  checklistItems: {
    boatId: string;
    id: string;
    /** `null` once deleted. The row stays, so that a late retry cannot bring the item back. */
    text: string | null;
    done: Flag;
    createdBy: string | null;
    doneBy: string | null;
    changeTimes: Generated<string>;
    createdAt: string;
    updatedAt: string;
  };
}
