CREATE TABLE `detection_events` (
	`id` text PRIMARY KEY NOT NULL,
	`site_id` text NOT NULL,
	`kind` text NOT NULL,
	`signal` text NOT NULL,
	`at` integer NOT NULL,
	`is_time_known` integer NOT NULL,
	`handled` integer NOT NULL,
	FOREIGN KEY (`site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `detection_events_at` ON `detection_events` (`at`);--> statement-breakpoint
CREATE TABLE `notification_records` (
	`subject` text PRIMARY KEY NOT NULL,
	`content` text,
	`pending_until` integer,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `site_presence` (
	`site_id` text PRIMARY KEY NOT NULL,
	`entered_at` integer,
	`is_in_region` integer NOT NULL,
	`wifi_joined_at` integer,
	FOREIGN KEY (`site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `breaks` (
	`id` text PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer,
	`unpaid` integer NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `breaks_entry` ON `breaks` (`entry_id`);--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`site_id` text,
	`start_at` integer NOT NULL,
	`end_at` integer,
	`tz_offset_min` integer NOT NULL,
	`end_tz_offset_min` integer,
	`date` text NOT NULL,
	`source` text NOT NULL,
	`status` text NOT NULL,
	`note` text,
	`submission_id` text,
	`submitted_minutes` integer,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "entries_running_has_no_end" CHECK((status = 'running') = (end_at is null))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `entries_single_running` ON `entries` (`status`) WHERE end_at is null;--> statement-breakpoint
CREATE INDEX `entries_start` ON `entries` (`start_at`);--> statement-breakpoint
CREATE INDEX `entries_date` ON `entries` (`date`,`start_at`);--> statement-breakpoint
CREATE INDEX `entries_site_date` ON `entries` (`site_id`,`date`,`start_at`);--> statement-breakpoint
CREATE INDEX `entries_submission` ON `entries` (`submission_id`);--> statement-breakpoint
CREATE INDEX `entries_status` ON `entries` (`status`);--> statement-breakpoint
CREATE TABLE `invoices` (
	`id` text PRIMARY KEY NOT NULL,
	`number` text NOT NULL,
	`client_name` text NOT NULL,
	`period_start` text NOT NULL,
	`period_end` text NOT NULL,
	`currency` text NOT NULL,
	`lines` text NOT NULL,
	`issue_date` text NOT NULL,
	`term_days` integer NOT NULL,
	`bill_to` text NOT NULL,
	`tax_percent` real,
	`payment_instructions` text NOT NULL,
	`created_at` integer NOT NULL,
	`deleted_at` integer
);
--> statement-breakpoint
CREATE TABLE `planned_shifts` (
	`id` text PRIMARY KEY NOT NULL,
	`site_id` text NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer NOT NULL,
	`remind_min_before` integer,
	FOREIGN KEY (`site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `planned_shifts_start` ON `planned_shifts` (`start_at`);--> statement-breakpoint
CREATE INDEX `planned_shifts_reminder_time` ON `planned_shifts` (start_at - remind_min_before * 60000);--> statement-breakpoint
CREATE TABLE `sites` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`lat` real NOT NULL,
	`lng` real NOT NULL,
	`radius_m` integer NOT NULL,
	`detect_enabled` integer NOT NULL,
	`wifi_ssids` text NOT NULL,
	`client_name` text,
	`rate_cents` integer,
	`past_rates` text NOT NULL,
	`deleted_at` integer,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `submission_owners` (
	`submission_id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`email` text NOT NULL
);
