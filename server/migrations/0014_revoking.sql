-- Up Migration

CREATE TRIGGER membership_ended AFTER DELETE ON memberships
	FOR EACH ROW EXECUTE FUNCTION notify_access_ended();
