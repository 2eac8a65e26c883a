CREATE TABLE "device_tokens" (
	"session_id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"token" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "known_networks" (
	"user_id" uuid NOT NULL,
	"network" text NOT NULL,
	"seen_at" timestamp with time zone NOT NULL,
	CONSTRAINT "known_networks_user_id_network_pk" PRIMARY KEY("user_id","network")
);
--> statement-breakpoint
CREATE TABLE "magic_links" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"may_reset_until" timestamp with time zone,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"email_proven_at" timestamp with time zone,
	"password_hash" text,
	"phone" text,
	"role" text DEFAULT 'member' NOT NULL,
	"policy_number" text,
	"customer_status" text DEFAULT 'none' NOT NULL,
	"policy_refusal" text,
	"locale" text DEFAULT 'en' NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"email_alerts" boolean DEFAULT false NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "circles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"invite_code" text NOT NULL,
	"invite_expires_at" timestamp with time zone NOT NULL,
	"admin_id" uuid NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"next_review_at" timestamp with time zone,
	"reviewed_version" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "circles_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"circle_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"member_id" text NOT NULL,
	CONSTRAINT "memberships_user_id_circle_id_pk" PRIMARY KEY("user_id","circle_id"),
	CONSTRAINT "memberships_member_id_unique" UNIQUE("member_id")
);
--> statement-breakpoint
CREATE TABLE "pairing_codes" (
	"id" text PRIMARY KEY NOT NULL,
	"circle_id" uuid NOT NULL,
	"member_id" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "pairing_codes_member_id_unique" UNIQUE("member_id")
);
--> statement-breakpoint
CREATE TABLE "alert_mails" (
	"item_id" uuid PRIMARY KEY NOT NULL,
	"due_at" timestamp with time zone NOT NULL,
	"tries" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inbox" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"cause" text NOT NULL,
	"circle_id" uuid,
	"member_id" text,
	"subject_id" text,
	"actor_id" uuid,
	"text" text,
	"facts" jsonb NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"received_at" timestamp with time zone,
	"seen_at" timestamp with time zone,
	CONSTRAINT "inbox_once" UNIQUE("user_id","kind","cause")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"circle_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"version" integer NOT NULL,
	"first_version" integer NOT NULL,
	"member_id" text,
	"user_id" uuid,
	"reading_type" text,
	"listed_at" text COLLATE "C",
	"last_day" date,
	"data" text
);
--> statement-breakpoint
CREATE TABLE "price_changes" (
	"service_id" text NOT NULL,
	"revision" integer NOT NULL,
	"price_customer" integer NOT NULL,
	"price_standard" integer NOT NULL,
	"changed_by" uuid,
	"changed_at" timestamp with time zone NOT NULL,
	CONSTRAINT "price_changes_service_id_revision_pk" PRIMARY KEY("service_id","revision")
);
--> statement-breakpoint
CREATE TABLE "service_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"service_id" text NOT NULL,
	"service_name" jsonb NOT NULL,
	"requester_id" uuid,
	"circle_id" uuid NOT NULL,
	"beneficiary_member_id" text,
	"time_zone" text NOT NULL,
	"address" text NOT NULL,
	"hospital_room" text,
	"date" date NOT NULL,
	"slot" text NOT NULL,
	"hours" integer,
	"duration_minutes" integer NOT NULL,
	"comments" text,
	"answers" jsonb NOT NULL,
	"price_customer" integer,
	"price_standard" integer,
	"price_quoted" integer,
	"status" text NOT NULL,
	"proposed_start" timestamp with time zone,
	"confirmed_start" timestamp with time zone,
	"professional_name" text,
	"decline_reason" text,
	"cancel_cause" text,
	"version" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"visit_id" uuid,
	"starts_at" timestamp with time zone NOT NULL,
	"closes_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "epochs" (
	"current" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "guess_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"tries" integer NOT NULL,
	"resets_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_tokens" ADD CONSTRAINT "device_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "known_networks" ADD CONSTRAINT "known_networks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "magic_links" ADD CONSTRAINT "magic_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circles" ADD CONSTRAINT "circles_admin_id_users_id_fk" FOREIGN KEY ("admin_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pairing_codes" ADD CONSTRAINT "pairing_codes_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alert_mails" ADD CONSTRAINT "alert_mails_item_id_inbox_id_fk" FOREIGN KEY ("item_id") REFERENCES "public"."inbox"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox" ADD CONSTRAINT "inbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox" ADD CONSTRAINT "inbox_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_circle_id_circles_id_fk" FOREIGN KEY ("circle_id") REFERENCES "public"."circles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_changes" ADD CONSTRAINT "price_changes_changed_by_users_id_fk" FOREIGN KEY ("changed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "device_tokens_by_user" ON "device_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_by_policy" ON "users" USING btree ("policy_number");--> statement-breakpoint
CREATE INDEX "users_awaiting_verification" ON "users" USING btree ("created_at") WHERE "users"."customer_status" = 'pending';--> statement-breakpoint
CREATE INDEX "circles_by_next_review" ON "circles" USING btree ("next_review_at");--> statement-breakpoint
CREATE INDEX "circles_by_admin" ON "circles" USING btree ("admin_id");--> statement-breakpoint
CREATE INDEX "memberships_by_circle" ON "memberships" USING btree ("circle_id");--> statement-breakpoint
CREATE INDEX "alert_mails_by_due" ON "alert_mails" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "inbox_by_user" ON "inbox" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "inbox_by_circle" ON "inbox" USING btree ("circle_id");--> statement-breakpoint
CREATE INDEX "inbox_by_actor" ON "inbox" USING btree ("actor_id");--> statement-breakpoint
CREATE INDEX "inbox_by_age" ON "inbox" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "records_by_version" ON "records" USING btree ("circle_id","version");--> statement-breakpoint
CREATE INDEX "records_by_day" ON "records" USING btree ("circle_id","last_day","kind");--> statement-breakpoint
CREATE INDEX "records_in_lists" ON "records" USING btree ("circle_id","kind","listed_at","id") WHERE "records"."listed_at" is not null;--> statement-breakpoint
CREATE INDEX "readings_by_type" ON "records" USING btree ("member_id","reading_type","listed_at","version") WHERE "records"."reading_type" is not null;--> statement-breakpoint
CREATE INDEX "records_by_member" ON "records" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "members_by_user" ON "records" USING btree ("user_id") WHERE "records"."user_id" is not null;--> statement-breakpoint
CREATE INDEX "requests_by_requester" ON "service_requests" USING btree ("requester_id","created_at");--> statement-breakpoint
CREATE INDEX "requests_by_circle" ON "service_requests" USING btree ("circle_id");--> statement-breakpoint
CREATE INDEX "requests_by_beneficiary" ON "service_requests" USING btree ("beneficiary_member_id");--> statement-breakpoint
CREATE INDEX "requests_by_start" ON "service_requests" USING btree ("starts_at");--> statement-breakpoint
CREATE INDEX "open_requests" ON "service_requests" USING btree ("closes_at") WHERE "service_requests"."closes_at" is not null;--> statement-breakpoint
CREATE INDEX "guess_limits_by_reset" ON "guess_limits" USING btree ("resets_at");