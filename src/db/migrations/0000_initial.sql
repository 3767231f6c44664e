CREATE TABLE `library_totals` (
	`active_item_count` integer NOT NULL,
	`stored_byte_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `orphan_files` (
	`path` text PRIMARY KEY NOT NULL,
	`reason` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `annotations` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deletion_version` integer DEFAULT 0 NOT NULL,
	`unknown_fields` text,
	`media_id` text NOT NULL,
	`layers` text NOT NULL,
	`calibration` text
);
--> statement-breakpoint
CREATE INDEX `annotations_media` ON `annotations` (`media_id`);--> statement-breakpoint
CREATE TABLE `clinic_profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deletion_version` integer DEFAULT 0 NOT NULL,
	`unknown_fields` text,
	`clinic_name` text,
	`consent_wording` text
);
--> statement-breakpoint
CREATE TABLE `comparisons` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deletion_version` integer DEFAULT 0 NOT NULL,
	`unknown_fields` text,
	`patient_id` text NOT NULL,
	`media_a_id` text NOT NULL,
	`media_b_id` text NOT NULL,
	`mode` text NOT NULL,
	`opacity` real NOT NULL,
	`slider_pos` real NOT NULL,
	`transform` text NOT NULL,
	`align_points` text,
	`viewport` text DEFAULT '{"scale":1,"offsetX":0,"offsetY":0}' NOT NULL,
	`shows_annotations` integer DEFAULT true NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `comparisons_patient` ON `comparisons` (`patient_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `comparisons_media_a` ON `comparisons` (`media_a_id`);--> statement-breakpoint
CREATE INDEX `comparisons_media_b` ON `comparisons` (`media_b_id`);--> statement-breakpoint
CREATE TABLE `consents` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deletion_version` integer DEFAULT 0 NOT NULL,
	`unknown_fields` text,
	`patient_id` text NOT NULL,
	`scope` text NOT NULL,
	`date` text NOT NULL,
	`signer_name` text NOT NULL,
	`relationship` text NOT NULL,
	`wording` text NOT NULL,
	`signature` text NOT NULL,
	`withdrawn_on` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `consents_patient` ON `consents` (`patient_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `custom_series` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deletion_version` integer DEFAULT 0 NOT NULL,
	`unknown_fields` text,
	`name` text NOT NULL,
	`view_names` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `locations` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deletion_version` integer DEFAULT 0 NOT NULL,
	`unknown_fields` text,
	`name` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`sort_order` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `media_items` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deletion_version` integer DEFAULT 0 NOT NULL,
	`unknown_fields` text,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`deletion_batch_id` text,
	`retention_started_at` integer,
	`patient_id` text NOT NULL,
	`visit_id` text NOT NULL,
	`location_id` text NOT NULL,
	`procedure_id` text NOT NULL,
	`kind` text NOT NULL,
	`file_extension` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`duration_sec` real,
	`captured_at` integer NOT NULL,
	`utc_offset_minutes` integer NOT NULL,
	`byte_count` integer NOT NULL,
	`content_hash` text NOT NULL,
	`source_hash` text,
	`rotation_degrees` integer DEFAULT 0 NOT NULL,
	`reference_media_id` text,
	`guide` text DEFAULT 'none' NOT NULL,
	`camera_facing` text,
	`flash_mode` text,
	`view_name` text,
	`file_uri` text,
	`thumb_uri` text,
	`sync_state` text DEFAULT 'local' NOT NULL
);
--> statement-breakpoint
CREATE INDEX `media_items_patient` ON `media_items` (`patient_id`,`deleted_at`,`captured_at`);--> statement-breakpoint
CREATE INDEX `media_items_visit` ON `media_items` (`visit_id`,`deleted_at`);--> statement-breakpoint
CREATE INDEX `media_items_added` ON `media_items` (`created_at`);--> statement-breakpoint
CREATE INDEX `media_items_trash` ON `media_items` (`retention_started_at`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE INDEX `media_items_without_thumbnail` ON `media_items` (`created_at`) WHERE thumb_uri is null and file_uri is not null;--> statement-breakpoint
CREATE INDEX `media_items_original_download` ON `media_items` (`kind`) WHERE file_uri is null;--> statement-breakpoint
CREATE INDEX `media_items_thumbnail_download` ON `media_items` (`thumb_uri`) WHERE thumb_uri is null and file_uri is null;--> statement-breakpoint
CREATE TABLE `patients` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deletion_version` integer DEFAULT 0 NOT NULL,
	`unknown_fields` text,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`deletion_batch_id` text,
	`retention_started_at` integer,
	`display_name` text NOT NULL,
	`dob` text,
	`record_no` text,
	`notes` text,
	`hides_thumbnails` integer DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE INDEX `patients_trash` ON `patients` (`retention_started_at`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE TABLE `procedures` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deletion_version` integer DEFAULT 0 NOT NULL,
	`unknown_fields` text,
	`name` text NOT NULL,
	`archived` integer DEFAULT false NOT NULL,
	`sort_order` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deletion_version` integer DEFAULT 0 NOT NULL,
	`unknown_fields` text,
	`created_at` integer NOT NULL,
	`deleted_at` integer,
	`deletion_batch_id` text,
	`retention_started_at` integer,
	`patient_id` text NOT NULL,
	`date` text NOT NULL,
	`note` text
);
--> statement-breakpoint
CREATE INDEX `visits_patient` ON `visits` (`patient_id`,`date`);--> statement-breakpoint
CREATE INDEX `visits_trash` ON `visits` (`retention_started_at`) WHERE deleted_at is not null;--> statement-breakpoint
CREATE TABLE `patient_sections` (
	`section_index` integer PRIMARY KEY NOT NULL,
	`patient_count` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `patient_summaries` (
	`patient_id` text PRIMARY KEY NOT NULL,
	`display_name` text NOT NULL,
	`dob` text,
	`record_no` text,
	`is_recovered` integer NOT NULL,
	`created_at` integer NOT NULL,
	`section_index` integer NOT NULL,
	`normalized_name` text NOT NULL,
	`normalized_record_no` text,
	`search_key` text NOT NULL,
	`visit_count` integer NOT NULL,
	`last_visit_date` text,
	`thumb_uri` text,
	`rotation_degrees` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `patient_summaries_name` ON `patient_summaries` (`section_index`,`normalized_name`,`search_key`);--> statement-breakpoint
CREATE INDEX `patient_summaries_last_visit` ON `patient_summaries` (`last_visit_date`,`created_at`,`search_key`);--> statement-breakpoint
CREATE INDEX `patient_summaries_added` ON `patient_summaries` (`created_at`,`search_key`);--> statement-breakpoint
CREATE INDEX `patient_summaries_record_no` ON `patient_summaries` (`normalized_record_no`);--> statement-breakpoint
CREATE TABLE `stale_patients` (
	`patient_id` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `deferred_records` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deletion_version` integer DEFAULT 0 NOT NULL,
	`payload` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`record_id` text PRIMARY KEY NOT NULL,
	`entity_type` text,
	`change_id` text NOT NULL,
	`refusal_reason` text
);
--> statement-breakpoint
CREATE INDEX `outbox_queue` ON `outbox` (`refusal_reason`,`entity_type`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`server_url` text NOT NULL,
	`account_id` text NOT NULL,
	`email` text,
	`cursor` text,
	`checkpoint` text,
	`is_cleanup_pending` integer DEFAULT false NOT NULL,
	`rejected_record_count` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` integer NOT NULL,
	`change_id` text NOT NULL,
	`deletion_version` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE `upload_jobs` (
	`media_id` text PRIMARY KEY NOT NULL,
	`item_created_at` integer NOT NULL,
	`queue` text DEFAULT 'thumbnail' NOT NULL,
	`refusal_reason` text
);
--> statement-breakpoint
CREATE INDEX `upload_jobs_queue` ON `upload_jobs` (`refusal_reason`,`queue`);--> statement-breakpoint
CREATE INDEX `upload_jobs_age` ON `upload_jobs` (`item_created_at`);