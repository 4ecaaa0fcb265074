-- Up Migration

CREATE TABLE subscriptions (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  id uuid NOT NULL,
  name text NOT NULL CHECK (name <> ''),
  member_ids uuid[] NOT NULL,
  visibility text NOT NULL CHECK (visibility IN ('family', 'private')),
  created_by uuid NOT NULL REFERENCES users,
  refreshed_at timestamptz NOT NULL,
  refresh_error text,
  omitted_count integer NOT NULL CHECK (omitted_count >= 0),
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  stamps jsonb NOT NULL,
  deleted_at timestamptz,
  unshared_revision bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (id, household_id)
);
CREATE INDEX ON subscriptions (household_id, revision);

CREATE TRIGGER set_unshared_revision BEFORE UPDATE ON subscriptions FOR EACH ROW
WHEN (OLD.visibility = 'family' AND OLD.deleted_at IS NULL
  AND (NEW.visibility <> 'family' OR NEW.deleted_at IS NOT NULL))
EXECUTE FUNCTION set_unshared_revision();

CREATE INDEX ON events (subscription_id) WHERE subscription_id IS NOT NULL;

-- The URL is a secret, so it is in a table that no snapshot reads.
CREATE TABLE subscription_sources (
  household_id uuid NOT NULL,
  subscription_id uuid NOT NULL,
  url text NOT NULL,
  -- When a fetch last started, whatever its outcome.
  attempted_at timestamptz NOT NULL DEFAULT now(),
  -- The events that the source marks private. They stay so when the subscription turns family.
  private_event_ids uuid[] NOT NULL,
  PRIMARY KEY (subscription_id, household_id),
  FOREIGN KEY (subscription_id, household_id) REFERENCES subscriptions ON DELETE CASCADE
);

-- The address at which people without an account read a household's family events.
CREATE TABLE published_feeds (
  household_id uuid PRIMARY KEY REFERENCES households ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL DEFAULT now()
);
