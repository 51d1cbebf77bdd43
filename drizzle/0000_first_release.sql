CREATE TABLE `accounts` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`password_hash` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `accounts_email_unique` ON `accounts` (`email`);--> statement-breakpoint
CREATE TABLE `appointment_items` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`appointment_id` text NOT NULL,
	`position` integer NOT NULL,
	`service_id` text NOT NULL,
	`name_snapshot` text NOT NULL,
	`price_minor` integer NOT NULL,
	`duration_min` integer NOT NULL,
	PRIMARY KEY(`business_id`, `appointment_id`, `position`),
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`business_id`,`appointment_id`) REFERENCES `appointments`(`business_id`,`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`business_id`,`service_id`) REFERENCES `services`(`business_id`,`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `appointment_items_by_service` ON `appointment_items` (`business_id`,`service_id`);--> statement-breakpoint
CREATE TABLE `appointments` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`client_id` text,
	`vehicle_id` text,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`duration_min` integer NOT NULL,
	`status` text NOT NULL,
	`discount_minor` integer NOT NULL,
	`total_minor` integer NOT NULL,
	`note` text,
	`email_reminder` integer NOT NULL,
	`reminder_sent_at` text,
	`reminder_failed` integer NOT NULL,
	`version` integer NOT NULL,
	`updated_at` text NOT NULL,
	PRIMARY KEY(`business_id`, `id`),
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`business_id`,`client_id`) REFERENCES `clients`(`business_id`,`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`business_id`,`vehicle_id`) REFERENCES `vehicles`(`business_id`,`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `appointments_by_start` ON `appointments` (`business_id`,`start`,`end`);--> statement-breakpoint
CREATE INDEX `appointments_by_status` ON `appointments` (`business_id`,`status`,`start`,`end`);--> statement-breakpoint
CREATE INDEX `appointments_by_client` ON `appointments` (`business_id`,`client_id`,`start`);--> statement-breakpoint
CREATE INDEX `appointments_by_vehicle` ON `appointments` (`business_id`,`vehicle_id`);--> statement-breakpoint
CREATE INDEX `appointments_awaiting_reminder` ON `appointments` (`business_id`,`start`) WHERE status = 'scheduled' and email_reminder and reminder_sent_at is null and not reminder_failed;--> statement-breakpoint
CREATE TABLE `businesses` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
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
	FOREIGN KEY (`owner_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `businesses_ownerId_unique` ON `businesses` (`owner_id`);--> statement-breakpoint
CREATE TABLE `categories` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`sort_order` integer NOT NULL,
	PRIMARY KEY(`business_id`, `id`),
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `changes` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`table_name` text NOT NULL,
	`revision` integer NOT NULL,
	PRIMARY KEY(`business_id`, `table_name`, `id`),
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `changes_by_revision` ON `changes` (`business_id`,`revision`);--> statement-breakpoint
CREATE TABLE `clients` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`phone` text,
	`email` text,
	`email_opt_out` integer NOT NULL,
	`note` text,
	`created_at` text NOT NULL,
	`search_key` text NOT NULL,
	`unsubscribe_token` text NOT NULL,
	PRIMARY KEY(`business_id`, `id`),
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `clients_unsubscribeToken_unique` ON `clients` (`unsubscribe_token`);--> statement-breakpoint
CREATE INDEX `clients_by_search_key` ON `clients` (`business_id`,`search_key`,`id`);--> statement-breakpoint
CREATE TABLE `packages` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`name` text NOT NULL,
	`service_ids` text NOT NULL,
	PRIMARY KEY(`business_id`, `id`),
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `reminders` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`claim` text,
	`last_mailed` text,
	`not_before` text,
	PRIMARY KEY(`business_id`, `id`),
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`business_id`,`id`) REFERENCES `appointments`(`business_id`,`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `services` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`category_id` text,
	`name` text NOT NULL,
	`price_minor` integer NOT NULL,
	`duration_min` integer NOT NULL,
	`active` integer NOT NULL,
	PRIMARY KEY(`business_id`, `id`),
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`business_id`,`category_id`) REFERENCES `categories`(`business_id`,`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`account_id` text NOT NULL,
	`last_used_at` text NOT NULL,
	FOREIGN KEY (`account_id`) REFERENCES `accounts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_by_account` ON `sessions` (`account_id`);--> statement-breakpoint
CREATE TABLE `time_off` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`start` text NOT NULL,
	`end` text NOT NULL,
	`label` text NOT NULL,
	PRIMARY KEY(`business_id`, `id`),
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `time_off_by_end` ON `time_off` (`business_id`,`end`);--> statement-breakpoint
CREATE TABLE `transactions` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`type` text NOT NULL,
	`amount_minor` integer NOT NULL,
	`category` text NOT NULL,
	`date` text NOT NULL,
	`appointment_id` text,
	`note` text,
	PRIMARY KEY(`business_id`, `id`),
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`business_id`,`appointment_id`) REFERENCES `appointments`(`business_id`,`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `transactions_by_appointment` ON `transactions` (`business_id`,`appointment_id`);--> statement-breakpoint
CREATE INDEX `transactions_by_date` ON `transactions` (`business_id`,`date`,`type`,`amount_minor`);--> statement-breakpoint
CREATE TABLE `vehicles` (
	`business_id` text NOT NULL,
	`id` text NOT NULL,
	`client_id` text NOT NULL,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`year` integer,
	`plate` text,
	`active` integer NOT NULL,
	`search_key` text NOT NULL,
	PRIMARY KEY(`business_id`, `id`),
	FOREIGN KEY (`business_id`) REFERENCES `businesses`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`business_id`,`client_id`) REFERENCES `clients`(`business_id`,`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `vehicles_by_client` ON `vehicles` (`business_id`,`client_id`,`id`);--> statement-breakpoint
CREATE INDEX `vehicles_by_search_key` ON `vehicles` (`business_id`,`search_key`,`id`);