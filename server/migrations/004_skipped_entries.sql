-- Up Migration

-- The unreadable entries of the last good copy. Their titles can be private, so only the creator reads them.
ALTER TABLE subscription_sources ADD skipped_entries jsonb NOT NULL DEFAULT '[]';
