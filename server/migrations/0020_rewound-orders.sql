-- Up Migration

-- The orders up to this number were there when the database last went back in time, so their
-- tickets may have printed in the history that was lost.
ALTER TABLE tenants ADD COLUMN last_rewound_number bigint NOT NULL DEFAULT 0;

-- Such a draft may have been paid and cooked in that history.
ALTER TABLE drafts ADD COLUMN was_rewound boolean NOT NULL DEFAULT false;
