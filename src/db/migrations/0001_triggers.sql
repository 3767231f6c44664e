-- Totals of the library.
INSERT INTO library_totals (active_item_count, stored_byte_count) VALUES (0, 0);
--> statement-breakpoint
CREATE TRIGGER totals_media_insert AFTER INSERT ON media_items BEGIN
  UPDATE library_totals SET
    active_item_count = active_item_count + (new.deleted_at IS NULL),
    stored_byte_count = stored_byte_count + iif(new.file_uri IS NULL, 0, new.byte_count);
END;
--> statement-breakpoint
CREATE TRIGGER totals_media_update AFTER UPDATE OF deleted_at, file_uri, byte_count ON media_items BEGIN
  UPDATE library_totals SET
    active_item_count = active_item_count + (new.deleted_at IS NULL) - (old.deleted_at IS NULL),
    stored_byte_count = stored_byte_count + iif(new.file_uri IS NULL, 0, new.byte_count) - iif(old.file_uri IS NULL, 0, old.byte_count);
END;
--> statement-breakpoint
CREATE TRIGGER totals_media_delete AFTER DELETE ON media_items BEGIN
  UPDATE library_totals SET
    active_item_count = active_item_count - (old.deleted_at IS NULL),
    stored_byte_count = stored_byte_count - iif(old.file_uri IS NULL, 0, old.byte_count);
END;
--> statement-breakpoint
-- Patients whose summary must be recomputed.
CREATE TRIGGER stale_patient_insert AFTER INSERT ON patients BEGIN
  INSERT INTO stale_patients VALUES (new.id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER stale_patient_update AFTER UPDATE ON patients BEGIN
  INSERT INTO stale_patients VALUES (new.id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER stale_patient_delete AFTER DELETE ON patients BEGIN
  DELETE FROM patient_summaries WHERE patient_id = old.id;
  INSERT INTO stale_patients VALUES (old.id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER stale_visit_insert AFTER INSERT ON visits BEGIN
  INSERT INTO stale_patients VALUES (new.patient_id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER stale_visit_update AFTER UPDATE ON visits BEGIN
  INSERT INTO stale_patients VALUES (new.patient_id) ON CONFLICT DO NOTHING;
  INSERT INTO stale_patients VALUES (old.patient_id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER stale_visit_delete AFTER DELETE ON visits BEGIN
  INSERT INTO stale_patients VALUES (old.patient_id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER stale_media_insert AFTER INSERT ON media_items BEGIN
  INSERT INTO stale_patients VALUES (new.patient_id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER stale_media_update AFTER UPDATE OF change_id, thumb_uri ON media_items BEGIN
  INSERT INTO stale_patients VALUES (new.patient_id) ON CONFLICT DO NOTHING;
  INSERT INTO stale_patients VALUES (old.patient_id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
CREATE TRIGGER stale_media_delete AFTER DELETE ON media_items BEGIN
  INSERT INTO stale_patients VALUES (old.patient_id) ON CONFLICT DO NOTHING;
END;
--> statement-breakpoint
-- A pulled tombstone can turn rows that were waiting for their parent into recovered items.
CREATE TRIGGER stale_tombstone_insert AFTER INSERT ON tombstones BEGIN
  INSERT INTO stale_patients
    SELECT patient_id FROM visits WHERE patient_id = new.id
    UNION SELECT patient_id FROM media_items WHERE patient_id = new.id OR visit_id = new.id
  ON CONFLICT DO NOTHING;
END;

--> statement-breakpoint
-- Patients per letter section. A summary is deleted and inserted again, never updated.
CREATE TRIGGER sections_summary_insert AFTER INSERT ON patient_summaries BEGIN
  INSERT INTO patient_sections VALUES (new.section_index, 1)
  ON CONFLICT DO UPDATE SET patient_count = patient_count + 1;
END;
--> statement-breakpoint
CREATE TRIGGER sections_summary_delete AFTER DELETE ON patient_summaries BEGIN
  UPDATE patient_sections SET patient_count = patient_count - 1 WHERE section_index = old.section_index;
END;
