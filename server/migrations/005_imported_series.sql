-- Up Migration

-- Recognizes an imported series when its UID has changed, whatever people have since done to the event.
CREATE TABLE imported_series (
  household_id uuid NOT NULL REFERENCES households ON DELETE CASCADE,
  -- Not a foreign key, because the row outlives an erased event, which a new UID would otherwise restore.
  series_id uuid NOT NULL,
  -- A hash of the importing user, the calendar's name, and the entry's title and start as the file last had them.
  content_key uuid NOT NULL,
  PRIMARY KEY (series_id, household_id)
);
CREATE INDEX ON imported_series (household_id, content_key);
