-- Up Migration

-- Lets a fresh board load find an earlier day's order whose slip has yet to print.
ALTER TABLE orders ADD COLUMN slip_due_at timestamptz;

UPDATE orders SET slip_due_at = (document ->> 'updatedAt')::timestamptz
WHERE status IN ('cancelled', 'rejected')
	AND document::jsonb @? '$.tickets[*] ? (@.kind == "cancellation" && @.state != "printed")';

CREATE INDEX orders_awaiting_slip ON orders (tenant_id, slip_due_at) WHERE slip_due_at IS NOT NULL;

-- Slips follow from papers, so each printed ticket of an open order becomes one.
UPDATE orders SET document = jsonb_set(document::jsonb, '{papers}', (
	SELECT coalesce(jsonb_agg(jsonb_build_object(
		'id', ticket -> 'id',
		'kind', ticket -> 'kind',
		'ticketId', ticket -> 'id',
		'deviceId', ticket -> 'claimedBy' -> -1,
		'printer', null,
		'isOnBackup', false,
		'version', null,
		'when', ticket -> 'dueAt'
	)), '[]')
	FROM json_array_elements(document -> 'tickets') AS ticket
	WHERE ticket ->> 'state' = 'printed'
))::json WHERE is_open;
