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
ALTER TABLE "price_changes" ADD CONSTRAINT "price_changes_changed_by_users_id_fk" FOREIGN KEY ("changed_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_requester_id_users_id_fk" FOREIGN KEY ("requester_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "requests_by_requester" ON "service_requests" USING btree ("requester_id","created_at");--> statement-breakpoint
CREATE INDEX "requests_by_circle" ON "service_requests" USING btree ("circle_id");--> statement-breakpoint
CREATE INDEX "requests_by_start" ON "service_requests" USING btree ("starts_at");--> statement-breakpoint
CREATE INDEX "open_requests" ON "service_requests" USING btree ("closes_at") WHERE "service_requests"."closes_at" is not null;