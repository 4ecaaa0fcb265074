-- Up Migration

-- Authenticates a write and raises its household's revision. Returns no row for an unknown token,
-- a null household_id for a viewer without a household, and a null revision for a replay.
-- Without waits_for_lock, it also returns no row unless the household can be locked at once.
DROP FUNCTION begin_write;
CREATE FUNCTION begin_write(session_token_hash bytea, new_write_id uuid, waits_for_lock boolean = true)
RETURNS TABLE (user_id uuid, household_id uuid, member_id uuid, role text, revision bigint)
LANGUAGE plpgsql ROWS 1 AS $$
DECLARE
  locked_household_id uuid;
BEGIN
  SELECT v.household_id INTO locked_household_id FROM viewers v WHERE v.token_hash = session_token_hash;
  PERFORM FROM households h WHERE h.id = locked_household_id FOR NO KEY UPDATE SKIP LOCKED;
  IF NOT FOUND THEN
    IF NOT waits_for_lock THEN
      RETURN;
    END IF;
    PERFORM FROM households h WHERE h.id = locked_household_id FOR NO KEY UPDATE;
  END IF;
  -- Read after the lock, because its previous holder may have removed this member or the household.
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
