-- Up Migration

-- A deleted account keeps its row, without an address or a name, because records refer to its id.
CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  display_name text NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE households (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL CHECK (name <> ''),
  time_zone text NOT NULL,
  owner_id uuid NOT NULL REFERENCES users,
  country_code text,
  kiosk_pin_hash text,
  kiosk_lockdown boolean NOT NULL DEFAULT false,
  revision bigint NOT NULL DEFAULT 0,
  revision_tag integer NOT NULL DEFAULT 0,
  -- Cursors before this revision cannot continue, because rows that they have not seen are erased.
  min_cursor_revision bigint NOT NULL DEFAULT 0
) WITH (fillfactor = 50);

-- A session belongs to a user or, for a kiosk, to a household.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid REFERENCES users,
  household_id uuid REFERENCES households ON DELETE CASCADE,
  name text NOT NULL,
  last_seen_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((user_id IS NULL) <> (household_id IS NULL))
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (household_id);

CREATE TABLE sign_in_codes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL,
  code_hash bytea NOT NULL,
  failure_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sign_in_codes (email);

CREATE TABLE invites (
  code_hash bytea PRIMARY KEY,
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  created_by uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL,
  used_by uuid REFERENCES users
);
CREATE INDEX ON invites (household_id);

CREATE TABLE rate_limit_hits (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  bucket_hash bytea NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON rate_limit_hits (bucket_hash, expires_at);

-- One row per committed write. The tag validates cursors and write_id detects replays.
CREATE TABLE revisions (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  revision bigint NOT NULL,
  tag integer NOT NULL,
  write_id uuid,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (household_id, revision)
);
CREATE UNIQUE INDEX ON revisions (write_id) WHERE write_id IS NOT NULL;

-- Every record table has these four columns:
--   updated_at  the latest edit stamp
--   revision    the household revision that last changed the row
--   stamps      the edit stamp of each field, in epoch milliseconds
--   deleted_at  when the server hid the row

CREATE TABLE members (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  id uuid NOT NULL,
  user_id uuid REFERENCES users,
  name text NOT NULL CHECK (name <> ''),
  colour text NOT NULL CHECK (colour ~* '^#[0-9a-f]{6}$'),
  role text NOT NULL CHECK (role IN ('owner', 'adult', 'child')),
  active boolean NOT NULL,
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  stamps jsonb NOT NULL,
  deleted_at timestamptz,
  left_at timestamptz,
  PRIMARY KEY (household_id, id),
  UNIQUE (user_id, household_id),
  CHECK ((role = 'child') = (user_id IS NULL))
);
CREATE INDEX ON members (id);
CREATE UNIQUE INDEX members_one_household_per_user ON members (user_id) WHERE active;

CREATE TABLE contacts (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  id uuid NOT NULL,
  kind text NOT NULL CHECK (kind IN ('person', 'place')),
  name text NOT NULL CHECK (name <> ''),
  phone text,
  address text,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  note text NOT NULL,
  birthday text,
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  stamps jsonb NOT NULL,
  deleted_at timestamptz,
  unshared_revision bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (id, household_id)
);
CREATE INDEX ON contacts (household_id, revision);

CREATE TABLE events (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  id uuid NOT NULL,
  title text NOT NULL CHECK (title <> ''),
  all_day boolean NOT NULL,
  -- An all-day event stores its first and last date as UTC midnights.
  starts_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  rrule text,
  recurrence_end date,
  time_zone text,
  member_ids uuid[] NOT NULL,
  place_id uuid,
  location_text text,
  visibility text NOT NULL CHECK (visibility IN ('family', 'private')),
  notes text NOT NULL,
  reminder_minutes integer CHECK (reminder_minutes >= 0),
  created_by uuid NOT NULL REFERENCES users,
  series_id uuid,
  subscription_id uuid,
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  stamps jsonb NOT NULL,
  deleted_at timestamptz,
  unshared_revision bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (id, household_id),
  FOREIGN KEY (place_id, household_id) REFERENCES contacts DEFERRABLE INITIALLY DEFERRED,
  CHECK (ends_at >= starts_at)
);
CREATE INDEX ON events (household_id, revision);
CREATE INDEX ON events (series_id) WHERE series_id IS NOT NULL;
CREATE INDEX ON events (place_id) WHERE place_id IS NOT NULL;

CREATE TABLE exceptions (
  household_id uuid NOT NULL,
  event_id uuid NOT NULL,
  date date NOT NULL,
  kind text NOT NULL CHECK (kind = 'skip'),
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  stamps jsonb NOT NULL,
  deleted_at timestamptz,
  PRIMARY KEY (event_id, date, household_id),
  FOREIGN KEY (event_id, household_id) REFERENCES events ON DELETE CASCADE
);
CREATE INDEX ON exceptions (household_id, revision);

CREATE TABLE chores (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  id uuid NOT NULL,
  title text NOT NULL CHECK (title <> ''),
  assignee_id uuid,
  due_date date NOT NULL,
  repeat text NOT NULL CHECK (repeat IN ('none', 'daily', 'weekly')),
  weekdays integer[] NOT NULL CHECK (weekdays <@ ARRAY[0, 1, 2, 3, 4, 5, 6]),
  interval_weeks integer NOT NULL CHECK (interval_weeks >= 1),
  rotation_ids uuid[] NOT NULL,
  paused_until date,
  emoji text,
  created_by uuid NOT NULL REFERENCES users,
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  stamps jsonb NOT NULL,
  deleted_at timestamptz,
  PRIMARY KEY (id, household_id),
  FOREIGN KEY (household_id, assignee_id) REFERENCES members DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON chores (household_id, revision);

CREATE TABLE completions (
  household_id uuid NOT NULL,
  chore_id uuid NOT NULL,
  date date NOT NULL,
  done_by uuid,
  done_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  stamps jsonb NOT NULL,
  deleted_at timestamptz,
  PRIMARY KEY (chore_id, date, household_id),
  FOREIGN KEY (chore_id, household_id) REFERENCES chores ON DELETE CASCADE,
  FOREIGN KEY (household_id, done_by) REFERENCES members DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX ON completions (household_id, revision);

CREATE TABLE groceries (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  id uuid NOT NULL,
  text text NOT NULL CHECK (text <> ''),
  checked boolean NOT NULL,
  sort_key text COLLATE "C" NOT NULL,
  added_by uuid REFERENCES users,
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  stamps jsonb NOT NULL,
  deleted_at timestamptz,
  PRIMARY KEY (id, household_id)
);
CREATE INDEX ON groceries (household_id, revision);
CREATE INDEX ON groceries (household_id, sort_key) WHERE deleted_at IS NULL;

CREATE TABLE purchases (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  id uuid NOT NULL,
  text text NOT NULL CHECK (text <> ''),
  purchase_count integer NOT NULL CHECK (purchase_count >= 1),
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  stamps jsonb NOT NULL,
  deleted_at timestamptz,
  PRIMARY KEY (id, household_id)
);
CREATE INDEX ON purchases (household_id, revision);

CREATE TABLE meals (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  date date NOT NULL,
  dinner text NOT NULL,
  updated_by uuid NOT NULL REFERENCES users,
  updated_at timestamptz NOT NULL,
  revision bigint NOT NULL,
  stamps jsonb NOT NULL,
  deleted_at timestamptz,
  PRIMARY KEY (household_id, date)
);
CREATE INDEX ON meals (household_id, revision);

-- The ids of records whose content is erased, so that no late write creates them afresh.
CREATE TABLE erased_records (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  id uuid NOT NULL,
  PRIMARY KEY (household_id, id)
);

-- What each unexpired session may act as. A user without a household has a null household_id.
CREATE VIEW viewers AS
SELECT sessions.id AS session_id,
       sessions.token_hash,
       sessions.user_id,
       coalesce(sessions.household_id, members.household_id) AS household_id,
       members.id AS member_id,
       CASE WHEN sessions.user_id IS NULL THEN 'kiosk' ELSE members.role END AS role,
       sessions.last_seen_at < now() - interval '5 minutes' AS is_last_seen_stale
FROM sessions
LEFT JOIN members ON members.user_id = sessions.user_id AND members.active
WHERE sessions.last_seen_at > now() - interval '180 days';

-- Locks the household until commit, so that its revisions commit in order. Null if it does not exist.
CREATE FUNCTION raise_revision(target_household_id uuid, new_write_id uuid) RETURNS bigint
LANGUAGE plpgsql AS $$
DECLARE
  new_tag integer := floor(random() * 1000000000);
  new_revision bigint;
BEGIN
  UPDATE households SET revision = revision + 1, revision_tag = new_tag
  WHERE id = target_household_id RETURNING revision INTO new_revision;
  IF FOUND THEN
    INSERT INTO revisions (household_id, revision, tag, write_id)
    VALUES (target_household_id, new_revision, new_tag, new_write_id);
  END IF;
  RETURN new_revision;
END $$;

-- Authenticates a write and raises its household's revision. Returns no row for an unknown token,
-- a null household_id for a viewer without a household, and a null revision for a replay.
CREATE FUNCTION begin_write(session_token_hash bytea, new_write_id uuid)
RETURNS TABLE (user_id uuid, household_id uuid, member_id uuid, role text, revision bigint)
LANGUAGE plpgsql AS $$
DECLARE
  locked_household_id uuid;
BEGIN
  SELECT h.id INTO locked_household_id FROM households h
  WHERE h.id = (SELECT v.household_id FROM viewers v WHERE v.token_hash = session_token_hash)
  FOR NO KEY UPDATE;
  -- Read after the lock, because its previous holder may have removed this member.
  SELECT v.user_id, CASE WHEN v.household_id = locked_household_id THEN v.household_id END, v.member_id, v.role
  INTO user_id, household_id, member_id, role
  FROM viewers v WHERE v.token_hash = session_token_hash;
  IF NOT FOUND THEN
    RETURN;
  END IF;
  IF NOT EXISTS (SELECT FROM revisions r WHERE r.write_id = new_write_id) THEN
    revision := raise_revision(household_id, new_write_id);
  END IF;
  RETURN NEXT;
END $$;

-- Records when a row last stopped being visible to everyone. A snapshot reports a removal only to
-- cursors from before that revision, so the id of a row that was always private reaches nobody else.
CREATE FUNCTION set_unshared_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.unshared_revision := NEW.revision;
  RETURN NEW;
END $$;

CREATE TRIGGER set_unshared_revision BEFORE UPDATE ON events FOR EACH ROW
WHEN (OLD.visibility = 'family' AND OLD.deleted_at IS NULL
  AND (NEW.visibility <> 'family' OR NEW.deleted_at IS NOT NULL))
EXECUTE FUNCTION set_unshared_revision();

CREATE TRIGGER set_unshared_revision BEFORE UPDATE ON contacts FOR EACH ROW
WHEN (OLD.kind = 'place' AND OLD.deleted_at IS NULL AND (NEW.kind <> 'place' OR NEW.deleted_at IS NOT NULL))
EXECUTE FUNCTION set_unshared_revision();

-- Devices drop a removed record's children, so the children are sent again when it comes back.
CREATE FUNCTION resend_exceptions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE exceptions SET revision = NEW.revision WHERE event_id = NEW.id AND household_id = NEW.household_id;
  RETURN NULL;
END $$;

CREATE TRIGGER resend_exceptions AFTER UPDATE ON events FOR EACH ROW
WHEN (NEW.deleted_at IS NULL AND (OLD.deleted_at IS NOT NULL OR OLD.visibility <> NEW.visibility))
EXECUTE FUNCTION resend_exceptions();

CREATE FUNCTION resend_completions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE completions SET revision = NEW.revision WHERE chore_id = NEW.id AND household_id = NEW.household_id;
  RETURN NULL;
END $$;

CREATE TRIGGER resend_completions AFTER UPDATE ON chores FOR EACH ROW
WHEN (NEW.deleted_at IS NULL AND (OLD.deleted_at IS NOT NULL OR OLD.repeat <> NEW.repeat))
EXECUTE FUNCTION resend_completions();

CREATE FUNCTION set_left_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.left_at := CASE WHEN NOT NEW.active THEN now() END;
  RETURN NEW;
END $$;

CREATE TRIGGER set_left_at BEFORE UPDATE ON members FOR EACH ROW
WHEN (OLD.active <> NEW.active)
EXECUTE FUNCTION set_left_at();
