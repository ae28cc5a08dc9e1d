-- Up Migration

-- `deadline_at` is when a row next changes by itself. Few rows have one, so the indexes stay small.
ALTER TABLE orders ADD COLUMN deadline_at timestamptz, ADD COLUMN missed_at timestamptz;
CREATE INDEX orders_deadlines ON orders (deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX orders_missed ON orders (tenant_id, missed_at) WHERE missed_at IS NOT NULL;

-- Orders that were placed with no answer limit keep none.
UPDATE orders SET document = (document::jsonb || '{"answerBy": null, "missed": false}')::json
WHERE is_open;

-- Years of abandoned drafts expire here at once. The timer takes those of the last day of trading.
ALTER TABLE drafts ADD COLUMN deadline_at timestamptz;
UPDATE drafts SET state = 'expired', document = (document::jsonb || '{"state": "expired"}')::json
WHERE state = 'awaiting_payment'
	AND created_at < least(now(), (SELECT max(created_at) FROM drafts)) - interval '24 hours';
UPDATE drafts SET deadline_at = created_at + interval '24 hours' WHERE state = 'awaiting_payment';
CREATE INDEX drafts_deadlines ON drafts (deadline_at) WHERE deadline_at IS NOT NULL;

-- While Pause when unwatched was off no poll was recorded, so `watched_at` says nothing.
UPDATE tenants SET
	watched_at = CASE WHEN (workflow -> 'pauseWhenUnwatched')::boolean THEN watched_at END,
	workflow = workflow || '{"answerMinutes": 15, "pauseWhenUnwatched": true}',
	drafts_revision = drafts_revision + 1;
