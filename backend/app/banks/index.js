import { catchUp } from './catch-up.js';
import { finishLink } from './finish-link.js';
import { banksOf } from './queries.js';
import { routes } from './routes.js';
import { resumeImport, syncBank } from './sync.js';
import { releaseBanksOf, removeItem } from './unlink.js';
import { recordItemEvent } from './webhooks.js';

export const banks = {
  routes,
  records: { bank_items: banksOf },
  jobs: {
    finish_link: finishLink,
    sync_bank: syncBank,
    resume_import: resumeImport,
    record_item_event: recordItemEvent,
    remove_item: removeItem,
    catch_up_banks: catchUp,
  },
  schedule: { catch_up_banks: '41 * * * *' },
  beforeDeletion: releaseBanksOf,
};
