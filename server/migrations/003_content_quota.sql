-- Up Migration

-- A write id marks a replay only within the household that recorded it.
DROP INDEX revisions_write_id_idx;
CREATE UNIQUE INDEX ON revisions (write_id, household_id) WHERE write_id IS NOT NULL;

-- Authenticates a write and raises its household's revision. Returns no row for an unknown token,
-- a null household_id for a viewer without a household, and a null revision for a replay.
CREATE OR REPLACE FUNCTION begin_write(session_token_hash bytea, new_write_id uuid)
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
  -- Filtering on write_id alone keeps the planner from scanning the household's revisions instead.
  IF household_id <> ALL (ARRAY(SELECT r.household_id FROM revisions r WHERE r.write_id = new_write_id)) THEN
    revision := raise_revision(household_id, new_write_id);
  END IF;
  RETURN NEXT;
END $$;

-- Bounds a snapshot's size, which the limits on counts and text lengths alone would let reach gigabytes.
ALTER TABLE households ADD max_content_bytes bigint NOT NULL DEFAULT 32 * 1024 * 1024;

CREATE TABLE record_usage (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  kind text NOT NULL,
  live_count bigint NOT NULL,
  live_bytes bigint NOT NULL,
  -- Includes the deleted rows that are not yet erased.
  total_bytes bigint NOT NULL,
  PRIMARY KEY (household_id, kind)
) WITH (fillfactor = 50);

-- to_json is only stable in general, but it is immutable for text.
CREATE FUNCTION count_json_bytes(value text) RETURNS integer LANGUAGE plpgsql IMMUTABLE AS $$
BEGIN
  RETURN coalesce(octet_length(to_json(value)::text), 0);
END $$;

-- Refuses growth past the quota with SQLSTATE FS413. A change that does not grow always succeeds.
CREATE FUNCTION add_record_usage(
  target_household_id uuid, record_kind text, added_count bigint, added_live_bytes bigint, added_total_bytes bigint
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  IF (added_count, added_live_bytes, added_total_bytes) = (0, 0, 0) THEN
    RETURN;
  END IF;
  UPDATE record_usage
  SET live_count = live_count + added_count,
      live_bytes = live_bytes + added_live_bytes,
      total_bytes = total_bytes + added_total_bytes
  WHERE household_id = target_household_id AND kind = record_kind;
  -- The row is also missing while its household is being deleted.
  IF NOT FOUND AND added_total_bytes > 0 THEN
    INSERT INTO record_usage
    VALUES (target_household_id, record_kind, added_count, added_live_bytes, added_total_bytes);
  END IF;
  IF (SELECT (added_live_bytes > 0 AND sum(live_bytes) > min(max_content_bytes))
          OR (added_total_bytes > 0 AND sum(total_bytes) > 3 * min(max_content_bytes))
      FROM record_usage JOIN households ON households.id = record_usage.household_id
      WHERE household_id = target_household_id) THEN
    RAISE 'max_content_bytes exceeded' USING ERRCODE = 'FS413';
  END IF;
END $$;

CREATE FUNCTION track_record_usage() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  weight integer := CASE WHEN TG_OP = 'DELETE' THEN -1 ELSE 1 END;
BEGIN
  -- An upsert fires the insert trigger and the update trigger, usually one of them without rows.
  IF NOT EXISTS (SELECT FROM changed_rows) THEN
    RETURN NULL;
  ELSIF TG_OP = 'UPDATE' THEN
    PERFORM add_record_usage(household_id, TG_TABLE_NAME, sum(live_weight), sum(live_weight * byte_count),
                             sum(total_weight * byte_count))
    FROM (SELECT household_id, byte_count, (deleted_at IS NULL)::integer AS live_weight, 1 AS total_weight
          FROM changed_rows
          UNION ALL
          SELECT household_id, byte_count, -(deleted_at IS NULL)::integer, -1 FROM replaced_rows) weighted_rows
    GROUP BY household_id;
  ELSE
    PERFORM add_record_usage(household_id, TG_TABLE_NAME, weight * sum((deleted_at IS NULL)::integer),
                             weight * sum((deleted_at IS NULL)::integer * byte_count), weight * sum(byte_count))
    FROM changed_rows GROUP BY household_id;
  END IF;
  RETURN NULL;
END $$;

-- byte_count_sql is the approximate size of a row in a snapshot: a constant for its fixed fields, plus its text.
CREATE PROCEDURE add_table_to_quota(table_name text, byte_count_sql text) LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format($sql$
    ALTER TABLE %1$I ADD byte_count integer NOT NULL GENERATED ALWAYS AS (%2$s) STORED;
    INSERT INTO record_usage
    SELECT household_id, %1$L, sum((deleted_at IS NULL)::integer), sum((deleted_at IS NULL)::integer * byte_count),
           sum(byte_count)
    FROM %1$I GROUP BY household_id;
    CREATE TRIGGER track_inserts AFTER INSERT ON %1$I REFERENCING NEW TABLE changed_rows
    EXECUTE FUNCTION track_record_usage();
    CREATE TRIGGER track_updates AFTER UPDATE ON %1$I REFERENCING NEW TABLE changed_rows OLD TABLE replaced_rows
    EXECUTE FUNCTION track_record_usage();
    CREATE TRIGGER track_deletes AFTER DELETE ON %1$I REFERENCING OLD TABLE changed_rows
    EXECUTE FUNCTION track_record_usage();
  $sql$, table_name, byte_count_sql);
END $$;

-- Members and subscriptions have a fixed size, so that removing a member or an account never counts as growth.
-- Completions are left out: they have a fixed size and a count limit, and snapshots omit their history.
CALL add_table_to_quota('members', '1000');
CALL add_table_to_quota('subscriptions', '2000');
CALL add_table_to_quota('events', '520 + 39 * cardinality(member_ids) + count_json_bytes(title)
  + count_json_bytes(notes) + count_json_bytes(location_text) + count_json_bytes(rrule)');
CALL add_table_to_quota('exceptions', '180');
CALL add_table_to_quota('chores', '400 + 39 * cardinality(rotation_ids) + count_json_bytes(title)');
CALL add_table_to_quota('groceries', '225 + count_json_bytes(text || sort_key)');
CALL add_table_to_quota('purchases', '170 + count_json_bytes(text)');
CALL add_table_to_quota('meals', '175 + count_json_bytes(dinner)');
CALL add_table_to_quota('contacts', '280 + count_json_bytes(name) + count_json_bytes(note)
  + count_json_bytes(phone) + count_json_bytes(address)');

-- Ticking a grocery item is the commonest write and changes no size. A row trigger's condition skips it at no cost.
CREATE FUNCTION track_row_update() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_weight integer := (OLD.deleted_at IS NULL)::integer;
  new_weight integer := (NEW.deleted_at IS NULL)::integer;
BEGIN
  PERFORM add_record_usage(NEW.household_id, TG_TABLE_NAME, new_weight - old_weight,
                           new_weight * NEW.byte_count - old_weight * OLD.byte_count, NEW.byte_count - OLD.byte_count);
  RETURN NULL;
END $$;

DROP TRIGGER track_updates ON groceries;
CREATE TRIGGER track_updates AFTER UPDATE ON groceries FOR EACH ROW
WHEN (OLD.byte_count <> NEW.byte_count OR (OLD.deleted_at IS NULL) <> (NEW.deleted_at IS NULL))
EXECUTE FUNCTION track_row_update();
