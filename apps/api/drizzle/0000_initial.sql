CREATE TABLE `blocks` (
	`sequence` bigint unsigned AUTO_INCREMENT NOT NULL,
	`blocker_id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`blocked_id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`display_name` varchar(30) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	CONSTRAINT `blocks_sequence` PRIMARY KEY(`sequence`),
	CONSTRAINT `blocks_blocker_id_blocked_id` UNIQUE(`blocker_id`,`blocked_id`)
);
--> statement-breakpoint
CREATE TABLE `profile_reports` (
	`reporter_id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`user_id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	CONSTRAINT `profile_reports_reporter_id_user_id_pk` PRIMARY KEY(`reporter_id`,`user_id`)
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`sequence` bigint unsigned AUTO_INCREMENT NOT NULL,
	`user_id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`display_name` varchar(30) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`diagnosis` enum('pso','psa','both') NOT NULL,
	`bio` varchar(300) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`email` varchar(254) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin,
	`published` boolean NOT NULL,
	`report_count` int unsigned NOT NULL DEFAULT 0,
	`hidden` boolean NOT NULL DEFAULT false,
	`updated_at` datetime(3) NOT NULL,
	CONSTRAINT `profiles_sequence` PRIMARY KEY(`sequence`),
	CONSTRAINT `profiles_user_id_unique` UNIQUE(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `rate_limits` (
	`key` varchar(255) NOT NULL,
	`points` int NOT NULL DEFAULT 0,
	`expire` bigint unsigned,
	CONSTRAINT `rate_limits_key` PRIMARY KEY(`key`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` char(64) NOT NULL,
	`user_id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`code_verified_at` datetime(3),
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `sessions_token_hash` PRIMARY KEY(`token_hash`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`email` varchar(254) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`code_hash` varchar(255) NOT NULL,
	`remaining_attempt_count` int unsigned NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `sign_in_codes_email` PRIMARY KEY(`email`)
);
--> statement-breakpoint
CREATE TABLE `tip_reports` (
	`reporter_id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`tip_id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	CONSTRAINT `tip_reports_reporter_id_tip_id_pk` PRIMARY KEY(`reporter_id`,`tip_id`)
);
--> statement-breakpoint
CREATE TABLE `tips` (
	`sequence` bigint unsigned AUTO_INCREMENT NOT NULL,
	`id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`author_id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`text` varchar(1000) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`report_count` int unsigned NOT NULL DEFAULT 0,
	`hidden` boolean NOT NULL DEFAULT false,
	`created_at` datetime(3) NOT NULL,
	`edited_at` datetime(3),
	CONSTRAINT `tips_sequence` PRIMARY KEY(`sequence`),
	CONSTRAINT `tips_id_unique` UNIQUE(`id`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
	`email` varchar(254) CHARACTER SET utf8mb4 COLLATE utf8mb4_bin NOT NULL,
	`email_verified` boolean NOT NULL,
	`password_hash` varchar(255),
	`suspended` boolean NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `users_id` PRIMARY KEY(`id`),
	CONSTRAINT `users_email_unique` UNIQUE(`email`)
);
--> statement-breakpoint
ALTER TABLE `blocks` ADD CONSTRAINT `blocks_blocker_id_users_id_fk` FOREIGN KEY (`blocker_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `blocks` ADD CONSTRAINT `blocks_blocked_id_users_id_fk` FOREIGN KEY (`blocked_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `profile_reports` ADD CONSTRAINT `profile_reports_reporter_id_users_id_fk` FOREIGN KEY (`reporter_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `profile_reports` ADD CONSTRAINT `profile_reports_user_id_profiles_user_id_fk` FOREIGN KEY (`user_id`) REFERENCES `profiles`(`user_id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `profiles` ADD CONSTRAINT `profiles_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_user_id_users_id_fk` FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `tip_reports` ADD CONSTRAINT `tip_reports_reporter_id_users_id_fk` FOREIGN KEY (`reporter_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `tip_reports` ADD CONSTRAINT `tip_reports_tip_id_tips_id_fk` FOREIGN KEY (`tip_id`) REFERENCES `tips`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `tips` ADD CONSTRAINT `tips_author_id_users_id_fk` FOREIGN KEY (`author_id`) REFERENCES `users`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `profiles_report_count` ON `profiles` (`report_count`);--> statement-breakpoint
CREATE INDEX `rate_limits_expire` ON `rate_limits` (`expire`);--> statement-breakpoint
CREATE INDEX `sessions_expires_at` ON `sessions` (`expires_at`);--> statement-breakpoint
CREATE INDEX `sign_in_codes_expires_at` ON `sign_in_codes` (`expires_at`);--> statement-breakpoint
CREATE INDEX `tips_author_id` ON `tips` (`author_id`,`sequence`);--> statement-breakpoint
CREATE INDEX `tips_report_count` ON `tips` (`report_count`);