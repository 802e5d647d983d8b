BEGIN TRANSACTION;
CREATE TABLE "__drizzle_migrations" (
				id SERIAL PRIMARY KEY,
				hash text NOT NULL,
				created_at numeric
			);
INSERT INTO "__drizzle_migrations" VALUES(NULL,'',1799456840106);
CREATE TABLE `breaks` (
	`id` text PRIMARY KEY NOT NULL,
	`entry_id` text NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer,
	`unpaid` integer NOT NULL,
	FOREIGN KEY (`entry_id`) REFERENCES `entries`(`id`) ON UPDATE no action ON DELETE cascade
);
INSERT INTO "breaks" VALUES('3c52d1f3-336d-4245-b9ef-5e1887d1cd9e','c1a5271b-09e5-462a-a311-677684d1c017',1799092800000,1799094600000,1);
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
INSERT INTO "detection_events" VALUES('26dce006-f98f-49b3-8fa3-a84f7a07118b','75d4d10d-5491-42f8-abd1-7dba0209e6bd','enter','geofence',1799438400000,1,0);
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
INSERT INTO "entries" VALUES('20812f75-32d5-4f5b-84ad-018a3d3bdaf2','651122ac-0f7f-44d2-b8b9-9fa59d7e22ec',1798696800000,1798725600000,-480,-480,'2026-12-30','manual','approved',NULL,'768cffd8-6a71-4fe6-b376-b61618c68d9a',480,1798696800000);
INSERT INTO "entries" VALUES('c1a5271b-09e5-462a-a311-677684d1c017','75d4d10d-5491-42f8-abd1-7dba0209e6bd',1799074800000,1799105400000,-480,-480,'2027-01-04','manual','confirmed','Framing
and trim',NULL,NULL,1799074800000);
INSERT INTO "entries" VALUES('963063aa-0395-41f4-8b7d-b117538126d9',NULL,1799164800000,1799168820000,-480,-480,'2027-01-05','manual','unconfirmed',NULL,NULL,NULL,1799164800000);
INSERT INTO "entries" VALUES('57b9279e-7352-4759-aadf-7478c52d5dc3','75d4d10d-5491-42f8-abd1-7dba0209e6bd',1799420561000,NULL,-480,NULL,'2027-01-08','geofence','running',NULL,NULL,NULL,1799420561000);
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
INSERT INTO "invoices" VALUES('95b2ccb1-6341-4233-ade0-ac0127903076','INV-0001','Peña Builders','2027-01-04','2027-01-04','USD','[{"entryId":"c1a5271b-09e5-462a-a311-677684d1c017","date":"2027-01-04","siteName":"Maple Remodel","note":"Framing\nand trim","minutes":480,"rateCents":3500,"otMultiplier":null,"amountCents":28000}]','2027-01-05',14,'12 Oak Street',8.875,'By check',1799200800000,NULL);
CREATE TABLE `notification_records` (
	`subject` text PRIMARY KEY NOT NULL,
	`content` text,
	`pending_until` integer,
	`updated_at` integer NOT NULL
);
INSERT INTO "notification_records" VALUES('longShift:57b9279e-7352-4759-aadf-7478c52d5dc3','{"id":"longShift:57b9279e-7352-4759-aadf-7478c52d5dc3@1799420561000","category":"reminder","title":"Still working at Maple Remodel?","body":"You''ve been on the clock since 7:02 AM. Tap to check your shift.","deliverAt":1799463761000}',1799463761000,1799438400000);
INSERT INTO "notification_records" VALUES('plannedShift:62db5417-15fe-4161-b8fd-6fbcef888f1e:1799677800000','{"id":"plannedShift:62db5417-15fe-4161-b8fd-6fbcef888f1e:1799677800000","category":"reminder","title":"Maple Remodel at 7:00 AM","body":"Your shift is planned for Mon, Jan 11, 7:00 AM – 3:00 PM","deliverAt":1799677800000}',1799677800000,1799438400000);
CREATE TABLE `planned_shifts` (
	`id` text PRIMARY KEY NOT NULL,
	`site_id` text NOT NULL,
	`start_at` integer NOT NULL,
	`end_at` integer NOT NULL,
	`remind_min_before` integer,
	FOREIGN KEY (`site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action
);
INSERT INTO "planned_shifts" VALUES('62db5417-15fe-4161-b8fd-6fbcef888f1e','75d4d10d-5491-42f8-abd1-7dba0209e6bd',1799679600000,1799708400000,30);
CREATE TABLE `site_presence` (
	`site_id` text PRIMARY KEY NOT NULL,
	`entered_at` integer,
	`is_in_region` integer NOT NULL,
	`wifi_joined_at` integer,
	FOREIGN KEY (`site_id`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE cascade
);
INSERT INTO "site_presence" VALUES('75d4d10d-5491-42f8-abd1-7dba0209e6bd',1799438400000,1,NULL);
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
INSERT INTO "sites" VALUES('75d4d10d-5491-42f8-abd1-7dba0209e6bd','Maple Remodel','#3B82F6',45.55,-122.65,150,1,'["Maple-Guest"]','Peña Builders',3800,'[{"rateCents":3500,"replacedOn":"2027-01-08"}]',NULL,1796155200000);
INSERT INTO "sites" VALUES('651122ac-0f7f-44d2-b8b9-9fa59d7e22ec','Cedar Deck','#3B82F6',45.55,-122.65,150,1,'[]',NULL,NULL,'[]',1799114400000,1799071200000);
CREATE TABLE `submission_owners` (
	`submission_id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`email` text NOT NULL
);
CREATE INDEX `detection_events_at` ON `detection_events` (`at`);
CREATE INDEX `breaks_entry` ON `breaks` (`entry_id`);
CREATE UNIQUE INDEX `entries_single_running` ON `entries` (`status`) WHERE end_at is null;
CREATE INDEX `entries_start` ON `entries` (`start_at`);
CREATE INDEX `entries_date` ON `entries` (`date`,`start_at`);
CREATE INDEX `entries_site_date` ON `entries` (`site_id`,`date`,`start_at`);
CREATE INDEX `entries_submission` ON `entries` (`submission_id`);
CREATE INDEX `entries_status` ON `entries` (`status`);
CREATE INDEX `planned_shifts_start` ON `planned_shifts` (`start_at`);
CREATE INDEX `planned_shifts_reminder_time` ON `planned_shifts` (start_at - remind_min_before * 60000);
COMMIT;
