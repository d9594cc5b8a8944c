-- Keeps photo_counts and photo_batches current, so that reading them does not scan the photo log.
CREATE FUNCTION count_inserted_photos() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO photo_counts (site_id, photo_count)
  SELECT site_id, count(*) FROM inserted_photos WHERE is_in_log GROUP BY site_id
  ON CONFLICT (site_id) DO UPDATE SET photo_count = photo_counts.photo_count + excluded.photo_count;

  INSERT INTO photo_batches (site_id, id, uploaded_by, uploaded_at, photo_count)
  SELECT site_id, batch_id, (array_agg(uploaded_by))[1], min(uploaded_at), count(*)
  FROM inserted_photos WHERE is_in_log GROUP BY site_id, batch_id
  ON CONFLICT (site_id, id) DO UPDATE SET photo_count = photo_batches.photo_count + excluded.photo_count;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION count_deleted_photos() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE photo_counts SET photo_count = photo_count - deleted.row_count
  FROM (SELECT site_id, count(*) AS row_count FROM deleted_photos WHERE is_in_log GROUP BY site_id) AS deleted
  WHERE photo_counts.site_id = deleted.site_id;

  UPDATE photo_batches SET photo_count = photo_count - deleted.row_count
  FROM (
    SELECT site_id, batch_id, count(*) AS row_count FROM deleted_photos WHERE is_in_log GROUP BY site_id, batch_id
  ) AS deleted
  WHERE photo_batches.site_id = deleted.site_id AND photo_batches.id = deleted.batch_id;

  DELETE FROM photo_batches
  WHERE photo_count = 0 AND (site_id, id) IN (SELECT site_id, batch_id FROM deleted_photos);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER count_inserted_photos AFTER INSERT ON photos
REFERENCING NEW TABLE AS inserted_photos
FOR EACH STATEMENT EXECUTE FUNCTION count_inserted_photos();
--> statement-breakpoint
CREATE TRIGGER count_deleted_photos AFTER DELETE ON photos
REFERENCING OLD TABLE AS deleted_photos
FOR EACH STATEMENT EXECUTE FUNCTION count_deleted_photos();
