CREATE TABLE `recordings` (
	`session_id` text PRIMARY KEY NOT NULL,
	`gesture` text NOT NULL,
	`label` text,
	`set_index` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `athletes` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`changed_at` text,
	`name` text NOT NULL,
	`search_name` text NOT NULL,
	`owner_name` text,
	`birth_date` text,
	`sex` text,
	`mass_kg` real NOT NULL,
	`height_cm` real,
	`sport` text,
	`team` text,
	`email` text,
	`dominant_leg` text,
	`notes` text,
	`deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `athletes_search_name` ON `athletes` (`search_name`);--> statement-breakpoint
CREATE INDEX `athletes_team` ON `athletes` (`team`);--> statement-breakpoint
CREATE TABLE `reports` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`changed_at` text,
	`session_id` text NOT NULL,
	`athlete_id` text NOT NULL,
	`indicators` text NOT NULL,
	`text` text NOT NULL,
	`generated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `reports_athlete` ON `reports` (`athlete_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`changed_at` text,
	`athlete_id` text NOT NULL,
	`protocol` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	`status` text NOT NULL,
	`mass_kg_at_test` real NOT NULL,
	`mat_id` text,
	`notes` text,
	`skipped_gestures` text NOT NULL,
	`deleted` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sessions_athlete` ON `sessions` (`athlete_id`,`started_at`);--> statement-breakpoint
CREATE INDEX `sessions_started_at` ON `sessions` (`started_at`);--> statement-breakpoint
CREATE TABLE `shares` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`changed_at` text,
	`athlete_id` text NOT NULL,
	`colleague_email` text NOT NULL,
	`colleague_id` text,
	`status` text NOT NULL,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `shares_athlete` ON `shares` (`athlete_id`);--> statement-breakpoint
CREATE TABLE `trials` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`updated_at` text NOT NULL,
	`changed_at` text,
	`session_id` text NOT NULL,
	`athlete_id` text NOT NULL,
	`gesture` text NOT NULL,
	`label` text,
	`order` integer NOT NULL,
	`set_index` integer NOT NULL,
	`contact_ms` real,
	`flight_ms` real NOT NULL,
	`height_cm` real NOT NULL,
	`energy_j` real NOT NULL,
	`q` real,
	`discarded` integer NOT NULL,
	`discard_reason` text
);
--> statement-breakpoint
CREATE INDEX `trials_session` ON `trials` (`session_id`);--> statement-breakpoint
CREATE INDEX `trials_athlete` ON `trials` (`athlete_id`,`gesture`);--> statement-breakpoint
CREATE TABLE `report_emails` (
	`id` text PRIMARY KEY NOT NULL,
	`session_id` text NOT NULL,
	`recipient` text NOT NULL,
	`includes_notes` integer NOT NULL,
	`status` text NOT NULL,
	`failure_reason` text,
	`attempt_count` integer NOT NULL,
	`created_at` text NOT NULL,
	`accepted_at` text
);
--> statement-breakpoint
CREATE INDEX `report_emails_session` ON `report_emails` (`session_id`);--> statement-breakpoint
CREATE TABLE `conflicts` (
	`id` text PRIMARY KEY NOT NULL,
	`reason` text NOT NULL,
	`record_type` text NOT NULL,
	`record_id` text NOT NULL,
	`athlete_id` text NOT NULL,
	`session_id` text,
	`losing_version` text NOT NULL,
	`kept_sessions` text NOT NULL,
	`created_at` text NOT NULL,
	`changed_at` text
);
--> statement-breakpoint
CREATE INDEX `conflicts_athlete` ON `conflicts` (`athlete_id`);--> statement-breakpoint
CREATE INDEX `conflicts_session` ON `conflicts` (`session_id`);--> statement-breakpoint
CREATE TABLE `sync_state` (
	`device_id` text PRIMARY KEY NOT NULL,
	`last_sequence` integer NOT NULL,
	`cursor` text,
	`epoch` text,
	`last_synced_at` text
);
--> statement-breakpoint
CREATE TABLE `upload_queue` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`record_type` text NOT NULL,
	`record_id` text NOT NULL,
	`sequence` integer NOT NULL,
	`base_changed_at` text,
	`seen_until` text,
	`rejection_reason` text,
	`awaited_parent_id` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `upload_queue_record` ON `upload_queue` (`record_id`,`record_type`);--> statement-breakpoint
CREATE INDEX `upload_queue_rejected` ON `upload_queue` (`awaited_parent_id`) WHERE rejection_reason is not null;--> statement-breakpoint
CREATE TABLE `team_tests` (
	`id` text PRIMARY KEY NOT NULL,
	`team` text,
	`protocol` text NOT NULL,
	`status` text NOT NULL,
	`started_at` text NOT NULL,
	`step_index` integer NOT NULL,
	`participants` text NOT NULL,
	`queue` text NOT NULL
);
