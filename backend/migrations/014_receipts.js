/** The photo of a purchase's receipt. It moves with the purchase when that is merged. */

export const up = (db) =>
  db.raw(`
    create table receipt_images (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references profiles on delete cascade,
      transaction_id uuid not null unique references transactions on delete cascade,
      jpeg bytea not null
    );
    create index on receipt_images (user_id);
    call follow_transactions('receipt_images');
  `);

export const down = (db) =>
  db.raw('drop trigger follow_with_receipt_images on transactions; drop table receipt_images');
