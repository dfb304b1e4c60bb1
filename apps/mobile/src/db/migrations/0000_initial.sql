CREATE TABLE `dlqi_responses` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`completed_at` text NOT NULL,
	`date` text NOT NULL,
	`answers` text NOT NULL,
	`total` integer NOT NULL,
	`band` text NOT NULL,
	CONSTRAINT "dlqi_responses_answer_count" CHECK(json_array_length("dlqi_responses"."answers") = 10),
	CONSTRAINT "dlqi_responses_total_range" CHECK("dlqi_responses"."total" BETWEEN 0 AND 30)
);
--> statement-breakpoint
CREATE INDEX `dlqi_responses_date_index` ON `dlqi_responses` (`date`,`completed_at`);--> statement-breakpoint
CREATE TABLE `daily_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`date` text NOT NULL,
	`program_run_id` text,
	`redness` integer NOT NULL,
	`scaling` integer NOT NULL,
	`itching` integer NOT NULL,
	`skin_pain` integer NOT NULL,
	`joint_pain` integer NOT NULL,
	`nail_changes` integer NOT NULL,
	`joint_swelling` integer NOT NULL,
	`swollen_joints` text NOT NULL,
	`mood` integer,
	`stress` integer,
	`sleep_hours` real,
	`sleep_quality` integer,
	`alcohol_units` integer,
	`exercise_minutes` integer,
	`smoked` integer,
	`diet_note` text,
	`trigger_tags` text NOT NULL,
	`handprints` text,
	`body_surface_area_percent` real,
	`high_impact_sites` text,
	`morning_stiffness_minutes` integer,
	`fatigue` integer,
	`dactylitis` integer,
	`heel_pain` integer,
	`low_back_pain` integer,
	`side_effects` text,
	`note` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `daily_entries_date_unique` ON `daily_entries` (`date`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`key` text NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `drafts_key_unique` ON `drafts` (`key`);--> statement-breakpoint
CREATE TABLE `preferences` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`key` text NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `preferences_key_unique` ON `preferences` (`key`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`created_at` text NOT NULL,
	`date` text NOT NULL,
	`text` text NOT NULL,
	CONSTRAINT "notes_text_length" CHECK(length("notes"."text") BETWEEN 1 AND 2000)
);
--> statement-breakpoint
CREATE INDEX `notes_date_index` ON `notes` (`date`,`created_at`);--> statement-breakpoint
CREATE TABLE `body_points` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`side` text NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`label` text,
	`is_private` integer NOT NULL,
	CONSTRAINT "body_points_side_check" CHECK(side IN ('front', 'back')),
	CONSTRAINT "body_points_position_check" CHECK(x BETWEEN 0 AND 1 AND y BETWEEN 0 AND 1)
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`body_point_id` text NOT NULL,
	`file_uri` text NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`taken_at` text NOT NULL,
	`date` text NOT NULL,
	`caption` text,
	FOREIGN KEY (`body_point_id`) REFERENCES `body_points`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `photos_file_uri_unique` ON `photos` (`file_uri`);--> statement-breakpoint
CREATE INDEX `photos_body_point_id_taken_at_index` ON `photos` (`body_point_id`,`taken_at`);--> statement-breakpoint
CREATE INDEX `photos_date_index` ON `photos` (`date`);--> statement-breakpoint
CREATE TABLE `profiles` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`user_id` text NOT NULL,
	`display_name` text NOT NULL,
	`diagnosis` text NOT NULL,
	`reminder_time` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `profiles_user_id_unique` ON `profiles` (`user_id`);--> statement-breakpoint
CREATE TABLE `program_runs` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`type` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`status` text NOT NULL,
	`ended_at` text,
	`treatment_id` text,
	`treatment_name` text,
	`read_guide_weeks` text NOT NULL,
	FOREIGN KEY (`treatment_id`) REFERENCES `treatments`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "program_runs_status" CHECK(status in ('active', 'completed', 'ended')),
	CONSTRAINT "program_runs_end_date" CHECK(end_date = date(start_date, '+55 days')),
	CONSTRAINT "program_runs_ended_at" CHECK((status = 'ended') = (ended_at is not null)),
	CONSTRAINT "program_runs_treatment" CHECK(type <> 'my_treatment' or status <> 'active' or treatment_id is not null)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `program_runs_one_active` ON `program_runs` (`status`) WHERE status = 'active';--> statement-breakpoint
CREATE TABLE `doses` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`treatment_id` text NOT NULL,
	`due_date` text,
	`slot_index` integer NOT NULL,
	`status` text NOT NULL,
	`date` text NOT NULL,
	`time` text,
	`injection_site` text,
	FOREIGN KEY (`treatment_id`) REFERENCES `treatments`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "doses_status_check" CHECK(status IN ('taken', 'skipped'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `doses_slot_unique` ON `doses` (`due_date`,`treatment_id`,`slot_index`);--> statement-breakpoint
CREATE INDEX `doses_date_index` ON `doses` (`date`);--> statement-breakpoint
CREATE INDEX `doses_treatment_index` ON `doses` (`treatment_id`,`date`);--> statement-breakpoint
CREATE TABLE `treatments` (
	`id` text PRIMARY KEY NOT NULL,
	`updated_at` text NOT NULL,
	`name` text NOT NULL,
	`kind` text NOT NULL,
	`dosage` text,
	`start_date` text NOT NULL,
	`dose_times` text NOT NULL,
	`reminder_enabled` integer NOT NULL,
	`schedule_revisions` text NOT NULL,
	`stop_date` text,
	`stop_reason` text,
	`stop_note` text,
	CONSTRAINT "treatments_stop_date_check" CHECK(stop_date >= start_date),
	CONSTRAINT "treatments_stop_reason_check" CHECK((stop_date IS NULL) = (stop_reason IS NULL))
);
