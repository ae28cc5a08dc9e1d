-- Up Migration

-- A tenant's mark shows that the database has not gone back in time, because no copy keeps it.
-- A promoted standby, a snapshot and a recovery from the archive start with unlogged tables empty.
-- A dump has the row, but another transaction writes it back, so its `xmin` no longer matches.
CREATE UNLOGGED TABLE history_marks (
	tenant_id uuid PRIMARY KEY REFERENCES tenants ON DELETE CASCADE,
	written_by xid NOT NULL DEFAULT pg_current_xact_id()::xid
);
INSERT INTO history_marks (tenant_id) SELECT id FROM tenants;

-- A standby can't even plan a query of an unlogged table. Behind a function, a write that asks this
-- is refused there as read-only, like any other.
CREATE FUNCTION may_be_rewound(tenant uuid) RETURNS boolean LANGUAGE plpgsql STABLE AS $$
BEGIN
	RETURN NOT EXISTS (SELECT FROM history_marks WHERE tenant_id = tenant AND written_by = xmin);
END $$;
