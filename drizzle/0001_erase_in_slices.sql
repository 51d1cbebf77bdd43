PRAGMA foreign_keys=OFF;--> statement-breakpoint
CREATE TABLE `__new_businesses` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text,
	`name` text NOT NULL,
	`currency` text NOT NULL,
	`time_zone` text NOT NULL,
	`slot_step_min` integer NOT NULL,
	`capacity` integer NOT NULL,
	`client_reminder_hours` integer NOT NULL,
	`own_reminder_min` integer NOT NULL,
	`sender_name` text NOT NULL,
	`working_hours` text NOT NULL,
	`created_at` text NOT NULL,
	`epoch` text NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`profile_revision` integer DEFAULT 0 NOT NULL,
	`balance_minor` integer DEFAULT 0 NOT NULL,
	`mail_day` text,
	`mails_that_day` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
INSERT INTO `__new_businesses`("id", "owner_id", "name", "currency", "time_zone", "slot_step_min", "capacity", "client_reminder_hours", "own_reminder_min", "sender_name", "working_hours", "created_at", "epoch", "revision", "profile_revision", "balance_minor", "mail_day", "mails_that_day") SELECT "id", "owner_id", "name", "currency", "time_zone", "slot_step_min", "capacity", "client_reminder_hours", "own_reminder_min", "sender_name", "working_hours", "created_at", "epoch", "revision", "profile_revision", "balance_minor", "mail_day", "mails_that_day" FROM `businesses`;--> statement-breakpoint
DROP TABLE `businesses`;--> statement-breakpoint
ALTER TABLE `__new_businesses` RENAME TO `businesses`;--> statement-breakpoint
PRAGMA foreign_keys=ON;--> statement-breakpoint
CREATE UNIQUE INDEX `businesses_ownerId_unique` ON `businesses` (`owner_id`);--> statement-breakpoint
DROP INDEX `appointments_by_client`;--> statement-breakpoint
CREATE INDEX `appointments_by_client` ON `appointments` (`business_id`,`client_id`,`start`,`id`);